import Smartphone from 'lucide-react-native/icons/smartphone';
import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../config/designTokens';
import type {ThemeColors} from '../../config/designTokens';
import {formatShortDate} from '../../domain/format/formatDate';
import {formatPrice} from '../../domain/price';
import {
  getVerdictKey,
  VERDICT_LABELS,
  VERDICT_RESULTS,
} from '../../domain/verdict';
import type {InspectionSummary} from '../../services/inspections/summaries';
import {ListRow} from '../../shared/components/ListRow';
import {ResultPill} from '../../shared/components/ResultPill';
import {ROW_GROUP_PADDING} from '../../shared/components/RowGroup';
import {RESULT_APPEARANCE} from '../../shared/theme/resultAppearance';
import {useThemedStyles} from '../../shared/theme/useThemedStyles';
import {useOpenReport} from './useOpenReport';

interface SavedInspectionRowProps {
  summary: InspectionSummary;
  languageTag: string;
  /** The rows draw one card between them, since a virtualised list has no wrapper. */
  isFirst: boolean;
  isLast: boolean;
}

export const SavedInspectionRow = memo(function SavedInspectionRowContent({
  summary,
  languageTag,
  isFirst,
  isLast,
}: SavedInspectionRowProps): React.JSX.Element {
  const {prefetchReport, openReport} = useOpenReport(summary);
  const styles = useThemedStyles(createStyles);
  const verdictKey = getVerdictKey(summary.verdict);
  const result = VERDICT_RESULTS[verdictKey];
  const date = formatShortDate(summary.createdAt, languageTag, new Date());
  const price =
    summary.askingPrice === null
      ? null
      : formatPrice(summary.askingPrice, summary.currencyCode, languageTag);
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      <ListRow
        icon={Smartphone}
        tone={RESULT_APPEARANCE[result].tone}
        title={summary.title}
        caption={price ? `${date} · ${price}` : date}
        trailing={
          <ResultPill result={result} label={VERDICT_LABELS[verdictKey]} />
        }
        trailingLabel={VERDICT_LABELS[verdictKey]}
        onPressIn={prefetchReport}
        onPress={openReport}
      />
    </View>
  );
});

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    segment: {
      paddingHorizontal: ROW_GROUP_PADDING,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    divider: {height: 1, backgroundColor: colors.border},
  });
}

import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import {preventNumberBreaks} from '../../../domain/format/formatText';
import type {ReportCheck} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {IconTile} from '../../../shared/components/IconTile';
import {ResultPill} from '../../../shared/components/ResultPill';
import {SpringPressable} from '../../../shared/components/SpringPressable';
import {getCheckIcon} from '../../../shared/theme/checkIcons';
import {RESULT_APPEARANCE} from '../../../shared/theme/resultAppearance';
import {LARGE_FONT_SCALE} from '../../../shared/theme/typography';

interface CheckRowProps {
  check: ReportCheck;
  /** Omit for a read-only row. */
  onPress?: () => void;
}

/** One check with its result, reading, threshold and source. */
export function CheckRow({check, onPress}: CheckRowProps): React.JSX.Element {
  const {key, title, result, resultLabel, reading, detail, attempts} = check;
  // At a large font scale, an IMEI needs the row's whole width.
  const hasIcon = useWindowDimensions().fontScale <= LARGE_FONT_SCALE;
  const evidenceLines = [
    ...check.components.map(component =>
      [`${component.title}: ${component.resultLabel}`, component.reading]
        .filter(Boolean)
        .join(', '),
    ),
    ...(detail ? [detail] : []),
  ];
  const source = [check.source, attempts > 1 && `${attempts} attempts`]
    .filter(Boolean)
    .join(' · ');
  const methodLines = [`To pass: ${check.threshold}`, source].filter(Boolean);

  const content = (
    <>
      {hasIcon && (
        <IconTile
          icon={getCheckIcon(key)}
          tone={RESULT_APPEARANCE[result].tone}
          size={36}
        />
      )}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <ResultPill result={result} label={resultLabel} />
        </View>
        {reading && <AppText>{reading}</AppText>}
        {evidenceLines.map(line => (
          <AppText key={line} variant="caption">
            {preventNumberBreaks(line)}
          </AppText>
        ))}
        {methodLines.map(line => (
          <AppText key={line} variant="caption" color="secondaryText">
            {preventNumberBreaks(line)}
          </AppText>
        ))}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      role="button"
      aria-label={[
        title,
        resultLabel,
        reading,
        ...evidenceLines,
        ...methodLines,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  body: {flex: 1, gap: 2},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
});

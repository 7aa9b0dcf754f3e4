import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import type {ReportModel} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {SegmentedProgressBar} from '../../../shared/components/SegmentedProgressBar';
import {LinkCard} from './LinkCard';

const CAPTIONS = {
  buying: 'Blacklists, company locks and fakes can pass every test',
  own: 'What a careful buyer will ask to see',
};

interface ChecklistCardProps {
  model: ReportModel;
  onPress: () => void;
}

export function ChecklistCard({
  model,
  onPress,
}: ChecklistCardProps): React.JSX.Element {
  const {title, items, answeredCount, answerableCount} = model.checklist;
  const progress = `${answeredCount} of ${answerableCount} done`;
  return (
    <LinkCard
      icon={ShieldCheck}
      title={title}
      caption={CAPTIONS[model.mode]}
      summary={progress}
      isHighlighted={
        answeredCount < answerableCount && model.verdict.key !== 'red'
      }
      onPress={onPress}>
      <View aria-hidden style={styles.progress}>
        <View style={styles.bar}>
          <SegmentedProgressBar
            results={items.slice(0, answerableCount).map(item => item.result)}
          />
        </View>
        <AppText variant="pill" color="accent">
          {progress}
        </AppText>
      </View>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  bar: {flex: 1},
});

import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import type {ReportModel} from '../../../domain/report';
import {ResultPill} from '../../../shared/components/ResultPill';
import {SegmentedProgressBar} from '../../../shared/components/SegmentedProgressBar';

export function ResultTallies({
  model,
}: {
  model: ReportModel;
}): React.JSX.Element {
  return (
    <>
      <View aria-hidden>
        <SegmentedProgressBar
          results={model.checks.map(check => check.result)}
        />
      </View>
      <View style={styles.pills}>
        {model.tallies.map(({result, label}) => (
          <ResultPill key={result} result={result} label={label} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

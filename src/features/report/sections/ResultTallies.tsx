import React from 'react';
import {View} from 'react-native';
import type {ReportModel} from '../../../domain/report';
import {PillRow} from '../../../shared/components/PillRow';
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
      <PillRow>
        {model.tallies.map(({result, label}) => (
          <ResultPill key={result} result={result} label={label} />
        ))}
      </PillRow>
    </>
  );
}

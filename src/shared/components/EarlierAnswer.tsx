import React, {useState} from 'react';
import {RESULT_LABELS} from '../../domain/inspection/results';
import type {CheckResult} from '../../domain/inspection/types';
import {ResultPill} from './ResultPill';

/** Shows the result that a check had when it was opened, if it had one. */
export function EarlierAnswer({
  result,
}: {
  result: CheckResult;
}): React.JSX.Element | null {
  const [initialResult] = useState(result);
  if (initialResult === 'pending') {
    return null;
  }
  return (
    <ResultPill
      result={initialResult}
      label={`Earlier answer: ${RESULT_LABELS[initialResult]}`}
    />
  );
}

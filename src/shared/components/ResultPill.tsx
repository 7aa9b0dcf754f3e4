import React from 'react';
import {RESULT_LABELS} from '../../domain/inspection/results';
import type {CheckResult} from '../../domain/inspection/types';
import {RESULT_APPEARANCE} from '../theme/resultAppearance';
import {Pill} from './Pill';

interface ResultPillProps {
  result: CheckResult;
  label?: string;
}

export function ResultPill({
  result,
  label = RESULT_LABELS[result],
}: ResultPillProps): React.JSX.Element {
  return <Pill label={label} {...RESULT_APPEARANCE[result]} />;
}

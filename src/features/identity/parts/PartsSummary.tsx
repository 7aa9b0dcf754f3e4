import React from 'react';
import {formatCount} from '../../../domain/format/formatText';
import {isFlaggedPart} from '../../../domain/identity';
import type {PhoneFamily} from '../../../domain/inspection/types';
import {Notice} from '../../../shared/components/Notice';
import {RESULT_APPEARANCE} from '../../../shared/theme/resultAppearance';
import {ExampleComparison} from '../illustrations/ExampleComparison';
import type {PartsForm} from './partsForm';

const IPHONE_EXAMPLES = [
  {
    result: 'pass',
    screen: {
      title: 'Parts history',
      rowTitle: 'Display',
      rowValue: 'Genuine',
      caption: 'Genuine',
    },
  },
  {
    result: 'warn',
    screen: {
      title: 'Parts history',
      rowTitle: 'Display',
      rowValue: 'Unknown Part',
      caption: 'Unknown',
    },
  },
] as const;

const ANDROID_EXAMPLES = [
  {
    result: 'pass',
    screen: {
      title: 'Battery status',
      rowTitle: 'Part status',
      rowValue: 'Original',
      caption: 'Original',
    },
  },
  {
    result: 'warn',
    screen: {
      title: 'Battery status',
      rowTitle: 'Part status',
      rowValue: 'Replaced',
      caption: 'Unverified',
    },
  },
] as const;

interface PartsSummaryProps {
  form: PartsForm;
  phoneFamily: PhoneFamily;
}

/** Shows what to look for, and then what the entered parts mean. */
export function PartsSummary({
  form: {parts, source},
  phoneFamily,
}: PartsSummaryProps): React.JSX.Element {
  const flaggedCount = parts.filter(isFlaggedPart).length;
  if (flaggedCount > 0) {
    return (
      <Notice
        {...RESULT_APPEARANCE.warn}
        title={`${formatCount(flaggedCount, 'part')} can’t be verified`}
        message="A part like this may be a copy or badly fitted, and it lowers the phone’s value."
        isAnnounced
      />
    );
  }
  if (parts.length > 0) {
    return (
      <Notice
        {...RESULT_APPEARANCE.pass}
        title="Only genuine parts listed"
        message="Check that every part on the page is in the list below."
        isAnnounced
      />
    );
  }
  if (source === 'image') {
    return (
      <Notice
        title="No parts history in this image"
        message="It would be just below the serial number and coverage. If there is none, confirm that no repairs are listed."
        isAnnounced
      />
    );
  }
  const isIphone = phoneFamily === 'iphone';
  return (
    <ExampleComparison
      motifName={isIphone ? 'displayRepair' : 'batteryRepair'}
      phoneFamily={phoneFamily}
      examples={isIphone ? IPHONE_EXAMPLES : ANDROID_EXAMPLES}
    />
  );
}

import React, {Fragment} from 'react';
import {HARDWARE_TESTS, IDENTITY_CHECKS} from '../../domain/inspection/checks';
import {getCheckResult} from '../../domain/inspection/progress';
import {RESULT_LABELS} from '../../domain/inspection/results';
import type {CheckKey, InspectionRecord} from '../../domain/inspection/types';
import {getCheckIcon} from '../theme/checkIcons';
import {RESULT_APPEARANCE} from '../theme/resultAppearance';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {DeferredContent} from './DeferredContent';
import {ListRow} from './ListRow';
import {Pill} from './Pill';
import {ResultPill} from './ResultPill';
import {RowGroup} from './RowGroup';
import {SectionLabel} from './SectionLabel';
import {WrappingRow} from './WrappingRow';

const SECTIONS = [
  {title: 'Identity', checks: IDENTITY_CHECKS},
  {title: 'Hardware tests', checks: HARDWARE_TESTS},
];

interface CheckOverviewSheetProps {
  record: InspectionRecord;
  currentKey: CheckKey;
  onSelectCheck: (key: CheckKey) => void;
  onFinish: () => void;
  onLeave: () => void;
  onClose: () => void;
}

export function CheckOverviewSheet({
  record,
  currentKey,
  onSelectCheck,
  onFinish,
  onLeave,
  onClose,
}: CheckOverviewSheetProps): React.JSX.Element {
  function renderRow(key: CheckKey, title: string): React.JSX.Element {
    const result = getCheckResult(record, key);
    const row = {
      icon: getCheckIcon(key),
      title,
      onPress: () => onSelectCheck(key),
    };
    if (result !== 'pending') {
      return (
        <ListRow
          key={key}
          {...row}
          tone={RESULT_APPEARANCE[result].tone}
          trailing={<ResultPill result={result} />}
          trailingLabel={RESULT_LABELS[result]}
        />
      );
    }
    return key === currentKey ? (
      <ListRow
        key={key}
        {...row}
        trailing={<Pill label="Now" />}
        trailingLabel="Now"
      />
    ) : (
      <ListRow key={key} {...row} tone="neutral" trailingLabel="To do" />
    );
  }

  return (
    <BottomSheet
      isVisible
      isFullHeight
      title="All checks"
      onClose={onClose}
      footer={
        <WrappingRow>
          <Button
            label={record.inspection.isQuick ? 'Leave' : 'Finish later'}
            variant="outline"
            onPress={onLeave}
          />
          <Button label="See verdict" variant="tinted" onPress={onFinish} />
        </WrappingRow>
      }>
      <DeferredContent>
        {SECTIONS.map(({title, checks}) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <RowGroup>
              {checks.map(check => renderRow(check.key, check.title))}
            </RowGroup>
          </Fragment>
        ))}
      </DeferredContent>
    </BottomSheet>
  );
}

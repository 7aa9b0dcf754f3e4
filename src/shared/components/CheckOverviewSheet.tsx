import React, {Fragment, useRef} from 'react';
import {View} from 'react-native';
import type {ScrollView} from 'react-native';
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

/** Leaves about three rows visible above the current one. */
const CURRENT_ROW_TOP_OFFSET = 220;

interface CheckOverviewSheetProps {
  record: InspectionRecord;
  currentKey: CheckKey;
  onSelectCheck: (key: CheckKey) => void;
  onCheckPressIn: (key: CheckKey) => void;
  onFinish: () => Promise<void>;
  onLeave: () => void;
  onClose: () => void;
}

export function CheckOverviewSheet({
  record,
  currentKey,
  onSelectCheck,
  onCheckPressIn,
  onFinish,
  onLeave,
  onClose,
}: CheckOverviewSheetProps): React.JSX.Element {
  const scrollRef = useRef<ScrollView>(null);
  const listRef = useRef<View>(null);
  const currentRowRef = useRef<View>(null);

  function scrollToCurrentRow(): void {
    if (listRef.current) {
      currentRowRef.current?.measureLayout(listRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - CURRENT_ROW_TOP_OFFSET),
          animated: false,
        }),
      );
    }
  }

  function renderRow(key: CheckKey, title: string): React.JSX.Element {
    const result = getCheckResult(record, key);
    const row = {
      icon: getCheckIcon(key),
      title,
      onPress: () => onSelectCheck(key),
      onPressIn: () => onCheckPressIn(key),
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
      scrollRef={scrollRef}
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
      <View ref={listRef}>
        <DeferredContent>
          {SECTIONS.map(({title, checks}) => (
            <Fragment key={title}>
              <SectionLabel>{title}</SectionLabel>
              <RowGroup>
                {checks.map(check =>
                  check.key === currentKey ? (
                    <View
                      key={check.key}
                      ref={currentRowRef}
                      // Android clamps a scroll that is sent before the rows' views are mounted.
                      onLayout={() =>
                        requestAnimationFrame(scrollToCurrentRow)
                      }>
                      {renderRow(check.key, check.title)}
                    </View>
                  ) : (
                    renderRow(check.key, check.title)
                  ),
                )}
              </RowGroup>
            </Fragment>
          ))}
        </DeferredContent>
      </View>
    </BottomSheet>
  );
}

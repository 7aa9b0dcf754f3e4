import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import React from 'react';
import {
  CHECKLIST_ITEMS,
  CHECKLIST_TITLES,
  getChecklistIndex,
  getChecklistItem,
  getChecklistResult,
  getNextPendingItemKey,
  isGuidanceOnly,
} from '../../domain/checklist/checklistItems';
import type {ChecklistAnswer} from '../../domain/inspection/types';
import {Button} from '../../shared/components/Button';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {EarlierAnswer} from '../../shared/components/EarlierAnswer';
import {ExportErrorNotice} from '../../shared/components/ExportErrorNotice';
import {Heading} from '../../shared/components/Heading';
import {InstructionList} from '../../shared/components/InstructionList';
import {Pill} from '../../shared/components/Pill';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SegmentedProgressBar} from '../../shared/components/SegmentedProgressBar';
import {WriteErrorNotice} from '../../shared/components/WriteErrorNotice';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useReportExport} from '../../shared/hooks/useReportExport';
import {useRetryableAction} from '../../shared/hooks/useRetryableAction';
import {useRunningRecord} from '../../shared/hooks/useRunningRecord';
import {useActiveInspection} from '../../shared/providers/ActiveInspectionProvider';
import type {ScreenProps} from '../../shared/routes';
import {getChecklistGuide} from './guides/getChecklistGuide';
import {ItemActions} from './ItemActions';
import {ItemVisuals} from './ItemVisuals';

export function ChecklistItemScreen({
  navigation,
  route,
}: ScreenProps<'ChecklistItem'>): React.JSX.Element {
  const {itemKey} = route.params;
  const record = useRunningRecord();
  const {applyActions} = useActiveInspection();
  const {runOperation, retry} = useRetryableAction();
  const reportExport = useReportExport();
  const {inspection, checklistAnswers} = record;
  const guide = getChecklistGuide(itemKey, inspection);
  const itemIndex = getChecklistIndex(itemKey);
  const isCritical = getChecklistItem(itemKey).failSeverity === 'critical';
  const earlierResult = getChecklistResult(checklistAnswers, itemKey);
  useAnnouncement(guide.question);

  function returnToVerdict(): void {
    navigation.popTo('Inspection', {initialPage: 'verdict'});
  }

  function openNextScreen(result: ChecklistAnswer['result']): void {
    // The user can go back during the write.
    if (!navigation.isFocused()) {
      return;
    }
    const nextKey = getNextPendingItemKey(checklistAnswers, itemKey);
    if (isCritical && result === 'fail') {
      returnToVerdict();
    } else if (earlierResult === 'pending' && nextKey) {
      navigation.setParams({itemKey: nextKey});
    } else {
      navigation.goBack();
    }
  }

  async function submitAnswer(
    result: ChecklistAnswer['result'],
  ): Promise<void> {
    // Skip keeps an earlier answer, so that it cannot turn a red verdict green.
    if (result === 'skipped' && earlierResult !== 'pending') {
      navigation.goBack();
      return;
    }
    await runOperation(() =>
      applyActions(
        [{type: 'answerChecklistItem', answer: {key: itemKey, result}}],
        () => openNextScreen(result),
      ),
    );
  }

  function sendPdf(): void {
    void reportExport.shareReport(record);
  }

  function renderFooter(): React.JSX.Element {
    if (isGuidanceOnly(itemKey, inspection)) {
      return (
        <>
          <Button
            label="Send the PDF"
            icon={Send}
            isBusy={reportExport.status === 'exporting'}
            onPress={sendPdf}
          />
          <Button
            label="See verdict"
            variant="text"
            onPress={returnToVerdict}
          />
        </>
      );
    }
    return inspection.status === 'saved' ? (
      <Button label="Done" onPress={navigation.goBack} />
    ) : (
      <ItemActions itemKey={itemKey} onAnswer={submitAnswer} />
    );
  }

  return (
    <Screen
      contentKey={itemKey}
      isPinnedToEnd={retry !== null || reportExport.error !== null}
      header={
        <>
          <ScreenHeader
            title={CHECKLIST_TITLES[inspection.mode]}
            subtitle={`Check ${itemIndex + 1} of ${CHECKLIST_ITEMS.length}`}
            onLeadingPress={navigation.goBack}
          />
          <SegmentedProgressBar
            results={CHECKLIST_ITEMS.map(({key}) =>
              getChecklistResult(checklistAnswers, key),
            )}
            currentIndex={itemIndex}
          />
        </>
      }
      footer={renderFooter()}>
      {isCritical && <Pill tone="fail" icon={Lock} label="Deal-breaker" />}
      <Heading title={guide.question} description={guide.description} />
      <EarlierAnswer result={earlierResult} />
      <DeferredContent>
        <ItemVisuals
          itemKey={itemKey}
          record={record}
          settingsPath={guide.settingsPath}
        />
        <InstructionList instructions={guide.instructions} />
        {retry && (
          <WriteErrorNotice title="Your answer was not saved" onRetry={retry} />
        )}
        <ExportErrorNotice error={reportExport.error} onRetry={sendPdf} />
      </DeferredContent>
    </Screen>
  );
}

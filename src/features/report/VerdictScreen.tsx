import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {PROGRESS_DELAY_MS} from '../../config/interaction';
import {BackInterceptor} from '../../shared/components/BackInterceptor';
import {ExportErrorNotice} from '../../shared/components/ExportErrorNotice';
import {LeaveQuickCheckSheet} from '../../shared/components/LeaveQuickCheckSheet';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {WriteErrorNotice} from '../../shared/components/WriteErrorNotice';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useCheckNavigation} from '../../shared/hooks/useCheckNavigation';
import {useReportExport} from '../../shared/hooks/useReportExport';
import {useRunningRecord} from '../../shared/hooks/useRunningRecord';
import {useActiveInspection} from '../../shared/providers/ActiveInspectionProvider';
import {getReportSubtitle, useReportModel} from './useReportModel';
import {VerdictContent} from './VerdictContent';
import {VerdictFeedback} from './VerdictFeedback';
import {VerdictFooter} from './VerdictFooter';

export function VerdictScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const record = useRunningRecord();
  const model = useReportModel(record);
  const {saveInspection, hasDeferredSaveFailed} = useActiveInspection();
  const {openHome} = useCheckNavigation();
  const saveAction = useAsyncAction(PROGRESS_DELAY_MS);
  const reportExport = useReportExport();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const {status, isQuick} = record.inspection;
  const isSaved = status === 'saved';
  const isLostOnLeave = isQuick && !isSaved;
  const hasSaveFailed =
    !isSaved && (saveAction.retry !== null || hasDeferredSaveFailed);

  function saveReport(): Promise<void> {
    return saveAction.runOperation(async () => {
      const outcome = await saveInspection();
      if (outcome.status === 'blocked') {
        navigation.navigate('Paywall');
      }
    });
  }

  function exportPdf(): void {
    void reportExport.exportReport(record);
  }

  function leaveScreen(): void {
    setIsConfirmingLeave(false);
    openHome();
  }

  return (
    <Screen
      // A new verdict starts at the top of the scroll view, and is never deferred.
      contentKey={model.verdict.key}
      isPinnedToEnd={hasSaveFailed || reportExport.error !== null}
      header={
        <ScreenHeader
          title={model.title}
          subtitle={getReportSubtitle(model)}
          leadingAction="close"
          onLeadingPress={
            isLostOnLeave ? () => setIsConfirmingLeave(true) : openHome
          }
        />
      }
      footer={
        <VerdictFooter
          record={record}
          isSaving={saveAction.isRunning}
          isExporting={reportExport.status === 'exporting'}
          onSave={saveReport}
          onExport={exportPdf}
          onDone={openHome}
        />
      }>
      <VerdictFeedback verdict={model.verdict} />
      <VerdictContent record={record} model={model} />
      {hasSaveFailed && (
        <WriteErrorNotice
          title="The report was not saved"
          onRetry={saveReport}
        />
      )}
      <ExportErrorNotice error={reportExport.error} onRetry={exportPdf} />
      {isLostOnLeave && (
        <BackInterceptor onBack={() => setIsConfirmingLeave(true)} />
      )}
      <LeaveQuickCheckSheet
        isVisible={isConfirmingLeave}
        onLeave={leaveScreen}
        onStay={() => setIsConfirmingLeave(false)}
      />
    </Screen>
  );
}

import {useIsFocused} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import React, {useEffect, useState} from 'react';
import {isChecklistKey} from '../../domain/checklist/checklistItems';
import type {ReportFinding, ReportVerdict} from '../../domain/report';
import {AppText} from '../../shared/components/AppText';
import {BottomSheet} from '../../shared/components/BottomSheet';
import {ExportErrorNotice} from '../../shared/components/ExportErrorNotice';
import {LeaveQuickCheckSheet} from '../../shared/components/LeaveQuickCheckSheet';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {WriteErrorNotice} from '../../shared/components/WriteErrorNotice';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {BackInterceptor} from '../../shared/components/BackInterceptor';
import {useCheckNavigation} from '../../shared/hooks/useCheckNavigation';
import {useReportExport} from '../../shared/hooks/useReportExport';
import {useRunningRecord} from '../../shared/hooks/useRunningRecord';
import {useActiveInspection} from '../../shared/providers/ActiveInspectionProvider';
import {useServices} from '../../shared/providers/ServicesProvider';
import type {ScreenProps} from '../../shared/routes';
import {CheckBreakdown} from './sections/CheckBreakdown';
import {ChecklistCard} from './sections/ChecklistCard';
import {LinkCard} from './sections/LinkCard';
import {ResultTallies} from './sections/ResultTallies';
import {VerdictSummary} from './sections/VerdictSummary';
import {getReportSubtitle, useReportModel} from './useReportModel';
import {VerdictFooter} from './VerdictFooter';

export function VerdictScreen({
  navigation,
}: ScreenProps<'Verdict'>): React.JSX.Element {
  const record = useRunningRecord();
  const model = useReportModel(record);
  const {saveInspection, hasDeferredSaveFailed} = useActiveInspection();
  const {openCheck, openHome} = useCheckNavigation();
  const saveAction = useAsyncAction();
  const reportExport = useReportExport();
  const [openSheet, setOpenSheet] = useState<'checks' | 'leave' | null>(null);
  const {status, isQuick, mode, target} = record.inspection;
  const isSaved = status === 'saved';
  const isLostOnLeave = isQuick && !isSaved;
  const hasSaveFailed =
    !isSaved && (saveAction.retry !== null || hasDeferredSaveFailed);
  const breakdownTitle = `All ${model.checks.length} checks`;

  useVerdictFeedback(model.verdict);

  function saveReport(): void {
    void saveAction.run(async () => {
      const outcome = await saveInspection();
      if (outcome.status === 'blocked') {
        navigation.navigate('Paywall');
      }
    });
  }

  function exportPdf(): void {
    void reportExport.exportReport(record);
  }

  function openAnswer(key: ReportFinding['key']): void {
    setOpenSheet(null);
    if (isChecklistKey(key)) {
      navigation.navigate('ChecklistItem', {itemKey: key});
    } else {
      openCheck(key);
    }
  }

  function leaveScreen(): void {
    setOpenSheet(null);
    openHome();
  }

  const onOpenCheck = isSaved ? undefined : openAnswer;
  return (
    <Screen
      // A new verdict starts at the top of the scroll view.
      key={model.verdict.key}
      isPinnedToEnd={hasSaveFailed || reportExport.error !== null}
      header={
        <ScreenHeader
          title={model.title}
          subtitle={getReportSubtitle(model)}
          leadingAction="close"
          onLeadingPress={
            isLostOnLeave ? () => setOpenSheet('leave') : openHome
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
      <VerdictSummary
        model={model}
        onOpenCheck={onOpenCheck}
        nextSteps={
          <>
            <ChecklistCard
              model={model}
              onPress={() => navigation.navigate('Checklist')}
            />
            {mode === 'buying' && target === 'thisPhone' && (
              <Notice
                icon={Send}
                title="Send yourself the PDF"
                message="This report stays on the seller’s phone, and an erase removes it. Export it to your own mail or phone."
              />
            )}
          </>
        }
      />
      <LinkCard
        title={breakdownTitle}
        summary={model.tallies.map(tally => tally.label).join(', ')}
        onPress={() => setOpenSheet('checks')}>
        <ResultTallies model={model} />
      </LinkCard>
      <AppText variant="caption" color="secondaryText">
        {model.limitations}
      </AppText>
      {hasSaveFailed && (
        <WriteErrorNotice
          title="The report was not saved"
          onRetry={saveReport}
        />
      )}
      <ExportErrorNotice error={reportExport.error} onRetry={exportPdf} />
      <BottomSheet
        isVisible={openSheet === 'checks'}
        title={breakdownTitle}
        onClose={() => setOpenSheet(null)}>
        {!isSaved && (
          <AppText color="secondaryText">Tap a check to do it again.</AppText>
        )}
        <CheckBreakdown model={model} onOpenCheck={onOpenCheck} />
      </BottomSheet>
      {isLostOnLeave && (
        <BackInterceptor onBack={() => setOpenSheet('leave')} />
      )}
      <LeaveQuickCheckSheet
        isVisible={openSheet === 'leave'}
        onLeave={leaveScreen}
        onStay={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

/** Speaks the verdict when the screen gains focus, and plays a haptic when it changes. */
function useVerdictFeedback({
  key,
  label,
  alert,
  headline,
}: ReportVerdict): void {
  const {haptics} = useServices();
  const isFocused = useIsFocused();
  const message = [`${label}.`, alert, headline].filter(Boolean).join(' ');
  useAnnouncement(isFocused ? message : null);
  useEffect(() => haptics.playFeedback(), [haptics, key]);
}

import ListChecks from 'lucide-react-native/icons/list-checks';
import React, {useState} from 'react';
import type {ReactNode} from 'react';
import {getCheck, isIdentityKind} from '../../domain/inspection/checks';
import {
  getCheckResult,
  getPreviousCheckKey,
  getSectionChecks,
  getStepNumber,
} from '../../domain/inspection/progress';
import type {CheckFlow} from '../hooks/useCheckFlow';
import {useCheckNavigation} from '../hooks/useCheckNavigation';
import {Announcement} from './Announcement';
import {BackInterceptor} from './BackInterceptor';
import {CheckOverviewSheet} from './CheckOverviewSheet';
import {IconButton} from './IconButton';
import {LeaveQuickCheckSheet} from './LeaveQuickCheckSheet';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';
import {SegmentedProgressBar} from './SegmentedProgressBar';
import {WriteErrorNotice} from './WriteErrorNotice';

interface CheckScaffoldProps {
  flow: CheckFlow;
  /** Appended to "Test 9 of 15". */
  subtitleSuffix?: string;
  /** Replaces the move to the previous check, for a check that has several pages. */
  onBack?: () => void;
  isPinnedToEnd?: boolean;
  /** See `Screen`. */
  contentKey?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of all 21 checks: progress, Back, the overview sheet and a failed write. */
export function CheckScaffold({
  flow,
  subtitleSuffix,
  onBack,
  isPinnedToEnd,
  contentKey,
  footer,
  children,
}: CheckScaffoldProps): React.JSX.Element {
  const {checkKey, record, retryWrite} = flow;
  const {openCheck, prerenderCheck, openVerdict, openHome} =
    useCheckNavigation();
  const [openSheet, setOpenSheet] = useState<'overview' | 'leave' | null>(null);
  const sectionChecks = getSectionChecks(checkKey);
  const stepNumber = getStepNumber(checkKey);
  const isIdentity = isIdentityKind(checkKey);
  const position = `${isIdentity ? 'Check' : 'Test'} ${stepNumber} of ${sectionChecks.length}`;
  const {title} = getCheck(checkKey);

  function closeSheetThen(action: () => void): void {
    setOpenSheet(null);
    action();
  }

  async function finishInspection(): Promise<void> {
    await flow.finishInspection();
    // After a failed write, this uncovers the error.
    setOpenSheet(null);
  }

  function leaveInspection(): void {
    if (record.inspection.isQuick) {
      setOpenSheet('leave');
    } else {
      closeSheetThen(openHome);
    }
  }

  function openPreviousScreen(): void {
    const previousKey = getPreviousCheckKey(checkKey);
    if (record.inspection.status !== 'draft') {
      openVerdict();
    } else if (previousKey) {
      openCheck(previousKey);
    } else {
      leaveInspection();
    }
  }

  const goBack = onBack ?? openPreviousScreen;

  return (
    <Screen
      contentKey={contentKey}
      isPinnedToEnd={isPinnedToEnd || retryWrite !== null}
      header={
        <>
          <ScreenHeader
            title={isIdentity ? 'Identity' : title}
            subtitle={
              subtitleSuffix ? `${position} · ${subtitleSuffix}` : position
            }
            onLeadingPress={goBack}
            trailing={
              <IconButton
                icon={ListChecks}
                label="All checks"
                onPress={() => setOpenSheet('overview')}
              />
            }
          />
          <SegmentedProgressBar
            results={sectionChecks.map(check =>
              getCheckResult(record, check.key),
            )}
            currentIndex={stepNumber - 1}
          />
        </>
      }
      footer={footer}>
      <Announcement message={`${title}. ${position}`} />
      <BackInterceptor onBack={goBack} />
      {children}
      {retryWrite && (
        <WriteErrorNotice
          title="Your answer was not saved"
          onRetry={retryWrite}
        />
      )}
      {openSheet === 'overview' && (
        <CheckOverviewSheet
          record={record}
          currentKey={checkKey}
          onSelectCheck={key => closeSheetThen(() => openCheck(key))}
          onCheckPressIn={prerenderCheck}
          onFinish={finishInspection}
          onLeave={leaveInspection}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <LeaveQuickCheckSheet
        isVisible={openSheet === 'leave'}
        onLeave={() => closeSheetThen(openHome)}
        onStay={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

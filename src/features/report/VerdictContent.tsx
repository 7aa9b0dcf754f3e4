import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import React, {useDeferredValue} from 'react';
import {isChecklistKey} from '../../domain/checklist/checklistItems';
import type {InspectionRecord} from '../../domain/inspection/types';
import type {ReportFinding, ReportModel} from '../../domain/report';
import {AppText} from '../../shared/components/AppText';
import {Notice} from '../../shared/components/Notice';
import {useCheckNavigation} from '../../shared/hooks/useCheckNavigation';
import {AllChecksCard} from './sections/AllChecksCard';
import {ChecklistCard} from './sections/ChecklistCard';
import {VerdictSummary} from './sections/VerdictSummary';

interface VerdictContentProps {
  record: InspectionRecord;
  model: ReportModel;
}

/** The scrolling part of the Verdict. It updates in the background, after Save's footer. */
export function VerdictContent({
  record,
  model,
}: VerdictContentProps): React.JSX.Element {
  const deferredRecord = useDeferredValue(record);
  const deferredModel = useDeferredValue(model);
  return <VerdictSections record={deferredRecord} model={deferredModel} />;
}

function VerdictSections({
  record,
  model,
}: VerdictContentProps): React.JSX.Element {
  const navigation = useNavigation();
  const {openCheck} = useCheckNavigation();
  const {status, mode, target} = record.inspection;

  function openAnswer(key: ReportFinding['key']): void {
    if (isChecklistKey(key)) {
      navigation.navigate('ChecklistItem', {itemKey: key});
    } else {
      openCheck(key);
    }
  }

  const onOpenCheck = status === 'saved' ? undefined : openAnswer;
  return (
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
      }>
      <AllChecksCard model={model} onOpenCheck={onOpenCheck} />
      <AppText variant="caption" color="secondaryText">
        {model.limitations}
      </AppText>
    </VerdictSummary>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import {
  getNextPendingItemKey,
  isGuidanceOnly,
} from '../../domain/checklist/checklistItems';
import type {ChecklistKey} from '../../domain/inspection/types';
import {buildChecklist} from '../../domain/report';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ChecklistRows} from '../../shared/components/ChecklistRows';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {useRunningRecord} from '../../shared/hooks/useRunningRecord';
import type {ScreenProps} from '../../shared/routes';

const INTRODUCTIONS = {
  buying:
    'A phone can pass every test and still be fake, blacklisted or owned by a company. These checks are optional, and a No can change the verdict.',
  own: 'A careful buyer or a trade-in service will check these too. They are optional, and a No can change the verdict.',
};

export function ChecklistScreen({
  navigation,
}: ScreenProps<'Checklist'>): React.JSX.Element {
  const record = useRunningRecord();
  const {inspection, checklistAnswers} = record;
  const {title, items, answeredCount, answerableCount} = buildChecklist(record);
  const isSaved = inspection.status === 'saved';
  const nextKey = getNextPendingItemKey(checklistAnswers);

  function openItem(itemKey: ChecklistKey): void {
    navigation.navigate('ChecklistItem', {itemKey});
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={`${answeredCount} of ${answerableCount} done`}
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        nextKey && !isSaved && !isGuidanceOnly(nextKey, inspection) ? (
          <Button
            label={
              checklistAnswers.length > 0
                ? 'Continue the checks'
                : 'Start the checks'
            }
            onPress={() => openItem(nextKey)}
          />
        ) : (
          <Button label="See verdict" onPress={navigation.goBack} />
        )
      }>
      {isSaved ? (
        <Notice
          icon={Lock}
          message="This report is saved, so its answers are locked. You can still read each guide."
        />
      ) : (
        <AppText color="secondaryText">
          {INTRODUCTIONS[inspection.mode]}
        </AppText>
      )}
      <DeferredContent>
        <ChecklistRows items={items} onOpenItem={openItem} />
      </DeferredContent>
    </Screen>
  );
}

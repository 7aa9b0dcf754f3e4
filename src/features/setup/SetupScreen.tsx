import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import React, {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {TextInput} from 'react-native';
import {MAX_TITLE_CHARACTER_COUNT} from '../../config/inputLimits';
import type {InspectionSetup} from '../../domain/inspection/createInspectionRecord';
import {countCharacters} from '../../domain/inspection/textFields';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {Heading} from '../../shared/components/Heading';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {TextField} from '../../shared/components/TextField';
import {WriteErrorNotice} from '../../shared/components/WriteErrorNotice';
import {BackInterceptor} from '../../shared/components/BackInterceptor';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {useRetryableAction} from '../../shared/hooks/useRetryableAction';
import {useCheckNavigation} from '../../shared/hooks/useCheckNavigation';
import {useActiveInspection} from '../../shared/providers/ActiveInspectionProvider';
import {
  useAppStorage,
  useFreeSave,
} from '../../shared/providers/StorageProvider';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';
import {BlockedPermissionsNotice} from './BlockedPermissionsNotice';
import {ModePicker} from './ModePicker';
import {PhonePicker} from './PhonePicker';
import {useSetupForm} from './useSetupForm';

export function SetupScreen({
  isQuickRequested,
}: {
  isQuickRequested: boolean;
}): React.JSX.Element {
  const navigation = useNavigation();
  const {draft, startInspection} = useActiveInspection();
  const {endInspection} = useAppStorage().session;
  const {isFreeSaveUsed} = useFreeSave();
  const {isPremium} = useSubscription();
  const {openCheck, openHome} = useCheckNavigation();
  const form = useSetupForm();
  const startAction = useRetryableAction();
  const titleRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);
  // A price is ambiguous halfway through typing, so its error waits for blur or Start.
  const [isPriceFinished, setIsPriceFinished] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  const isSaveUnavailable = isFreeSaveUsed && !isPremium;
  const isQuick = isQuickRequested || isSaveUnavailable;
  const priceError = isPriceFinished ? form.priceError : null;

  function startChecks(setup: Omit<InspectionSetup, 'isQuick'>): Promise<void> {
    setIsConfirmingDiscard(false);
    return startAction.runOperation(async () => {
      await startInspection({...setup, isQuick});
      // The user can go back to Home during the write.
      if (navigation.isFocused()) {
        openCheck('imei');
      } else {
        endInspection();
      }
    });
  }

  function confirmLeave(): void {
    Keyboard.dismiss();
    setIsConfirmingLeave(true);
  }

  async function submitForm(): Promise<void> {
    if (!form.setup) {
      setIsPriceFinished(true);
      (form.titleError ? titleRef : priceRef).current?.focus();
      return;
    }
    Keyboard.dismiss();
    if (draft && !isQuick) {
      setIsConfirmingDiscard(true);
    } else {
      await startChecks(form.setup);
    }
  }

  return (
    <Screen
      isPinnedToEnd={priceError !== null || startAction.retry !== null}
      header={
        <ScreenHeader
          title={isQuickRequested ? 'Quick Check' : 'New Inspection'}
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Start checks"
          trailingIcon={ArrowRight}
          onPress={submitForm}
        />
      }>
      {isSaveUnavailable && !isQuickRequested && (
        <Notice
          tone="warn"
          title="This run will be a Quick Check"
          message="You have used your free save. Upgrade to keep this report."
          action={{
            label: 'See plans',
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      )}
      {form.hasTypedText && <BackInterceptor onBack={confirmLeave} />}
      <Heading title="Whose phone is it?" />
      <DeferredContent>
        <ModePicker
          mode={form.mode}
          onSelect={mode => form.updateFields({mode})}
        />
        <PhonePicker
          target={form.target}
          otherPhoneFamily={form.otherPhoneFamily}
          thisDevice={form.thisDevice}
          onChange={form.updateFields}
        />
        {isQuick && <BlockedPermissionsNotice target={form.target} />}
        <TextField
          ref={titleRef}
          label="Title"
          hint={`${countCharacters(form.titleText.trim())} / ${MAX_TITLE_CHARACTER_COUNT}`}
          value={form.titleText}
          error={form.titleError}
          onChangeText={editedTitle => form.updateFields({editedTitle})}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => priceRef.current?.focus()}
        />
        <TextField
          ref={priceRef}
          label="Asking price · optional"
          value={form.priceText}
          error={priceError}
          onChangeText={priceText => {
            setIsPriceFinished(false);
            form.updateFields({priceText});
          }}
          onBlur={() => setIsPriceFinished(true)}
          inputMode="decimal"
          leading={
            <AppText color="secondaryText">{form.currencySymbol}</AppText>
          }
        />
        {startAction.retry && (
          <WriteErrorNotice
            title="The inspection could not be started"
            onRetry={submitForm}
          />
        )}
      </DeferredContent>
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        title="Discard the unfinished inspection?"
        message={`“${draft?.inspection.title}” has not been saved. Starting another one deletes its answers.`}
        confirmLabel="Discard and start"
        cancelLabel="Keep it"
        onConfirm={() => (form.setup ? startChecks(form.setup) : undefined)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
      <ConfirmSheet
        isVisible={isConfirmingLeave}
        title="Discard what you typed?"
        message="The title and price are not kept until you start the checks."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setIsConfirmingLeave(false);
          openHome();
        }}
        onCancel={() => setIsConfirmingLeave(false)}
      />
    </Screen>
  );
}

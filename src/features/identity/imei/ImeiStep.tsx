import React, {useState} from 'react';
import {compareImeis, createImeiAnswer} from '../../../domain/identity';
import {extractImeis} from '../../../domain/ocr';
import {Button} from '../../../shared/components/Button';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {EarlierAnswer} from '../../../shared/components/EarlierAnswer';
import {Heading} from '../../../shared/components/Heading';
import {CapturePage} from '../capture/CapturePage';
import {usePageCapture} from '../capture/usePageCapture';
import type {PageCapture} from '../capture/usePageCapture';
import {TextActions} from '../TextActions';
import {useCheckForm} from '../useCheckForm';
import {useIdentityFlow} from '../useIdentityFlow';
import {WalkAwayPage} from '../WalkAwayPage';
import {
  createImeiEntry,
  createImeiForm,
  EMPTY_ENTRY,
  getImeiSource,
  getRequiredEntries,
  isEntryEmpty,
  readImeiDetails,
} from './imeiForm';
import type {ImeiEntry} from './imeiForm';
import {ImeiFormFields} from './ImeiFormFields';
import {ImeiMismatchPage} from './ImeiMismatchPage';

const COMPARISON_HEADING = {
  title: 'Do the IMEIs match?',
  description:
    'Scan the number on the SIM tray, box, receipt or listing, then compare it with Settings.',
};

const NO_LABEL_HEADING = {
  title: 'What is its IMEI?',
  description: 'Find it in Settings. Type it below, or let us read the page.',
};

const LABEL_SUBJECT = {
  title: 'Photograph the digits',
  instruction: 'Show **all 15 digits**. Zoom in on a SIM tray.',
};

const SETTINGS_SUBJECT = {
  title: 'Photograph the IMEI',
  instruction: 'Show the **IMEI row** in Settings, or dial *#06# to see it.',
};

const MISMATCH_CONSEQUENCE =
  'The phone is not the one that its tray, box or paperwork describes. It may be stolen or built from other phones.';

function useImeiCapture(onRead: (entry: ImeiEntry) => void): PageCapture {
  return usePageCapture({
    parseLines(lines) {
      const imeis = extractImeis(lines);
      return imeis.length > 0 ? createImeiEntry(imeis, 'image') : null;
    },
    onRead,
  });
}

export function ImeiStep(): React.JSX.Element {
  const flow = useIdentityFlow('imei');
  const [form, setForm] = useCheckForm(flow.storedCheck, createImeiForm);
  const [page, setPage] = useState<'form' | 'mismatch' | 'walkAway'>('form');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const labelCapture = useImeiCapture(label =>
    setForm(current => ({...current, label})),
  );
  const settingsCapture = useImeiCapture(settings =>
    setForm(current => ({...current, settings})),
  );
  const details = readImeiDetails(form);
  const comparison = details && compareImeis(details);
  const isMatch = comparison?.differingIndexes.length === 0;

  async function storeAnswer(): Promise<void> {
    if (details) {
      await flow.answerCheck(
        createImeiAnswer(details, getImeiSource(form)),
        () => setPage('walkAway'),
      );
    }
  }

  async function submitForm(): Promise<void> {
    setIsSubmitted(details === null);
    if (comparison && !isMatch) {
      setPage('mismatch');
    } else {
      await storeAnswer();
    }
  }

  if (labelCapture.status !== 'idle') {
    return (
      <CapturePage flow={flow} capture={labelCapture} subject={LABEL_SUBJECT} />
    );
  }
  if (settingsCapture.status !== 'idle') {
    return (
      <CapturePage
        flow={flow}
        capture={settingsCapture}
        subject={SETTINGS_SUBJECT}
      />
    );
  }
  if (page === 'walkAway') {
    return (
      <WalkAwayPage
        flow={flow}
        consequence={MISMATCH_CONSEQUENCE}
        onChangeAnswer={() => setPage('form')}
      />
    );
  }
  if (page === 'mismatch' && comparison) {
    return (
      <ImeiMismatchPage
        flow={flow}
        comparison={comparison}
        onRescan={() => {
          setForm({...form, label: EMPTY_ENTRY});
          setPage('form');
        }}
        onEdit={() => setPage('form')}
        onConfirmMismatch={storeAnswer}
      />
    );
  }
  return (
    <CheckScaffold
      flow={flow}
      isPinnedToEnd={isMatch}
      footer={
        <>
          <Button
            label={form.hasLabel && !isMatch ? 'Compare' : 'Confirm'}
            isDisabled={getRequiredEntries(form).some(isEntryEmpty)}
            onPress={submitForm}
          />
          <TextActions
            actions={[
              form.hasLabel &&
                isEntryEmpty(form.label) && {
                  label: 'There is nothing to compare it with',
                  onPress: () => setForm({...form, hasLabel: false}),
                },
              flow.skipAction,
            ]}
          />
        </>
      }>
      <EarlierAnswer result={flow.storedCheck.result} />
      <Heading {...(form.hasLabel ? COMPARISON_HEADING : NO_LABEL_HEADING)} />
      <DeferredContent>
        <ImeiFormFields
          inspection={flow.record.inspection}
          form={form}
          setForm={setForm}
          labelCapture={labelCapture}
          settingsCapture={settingsCapture}
          isSubmitted={isSubmitted}
          isMatch={isMatch}
        />
      </DeferredContent>
    </CheckScaffold>
  );
}

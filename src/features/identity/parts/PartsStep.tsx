import React from 'react';
import {createPartsAnswer} from '../../../domain/identity';
import {Button} from '../../../shared/components/Button';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {EarlierAnswer} from '../../../shared/components/EarlierAnswer';
import {Heading} from '../../../shared/components/Heading';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {SettingsPath} from '../../../shared/components/SettingsPath';
import {CaptureButtons} from '../capture/CaptureButtons';
import {CapturePage} from '../capture/CapturePage';
import {useStoredPageCapture} from '../capture/useStoredPageCapture';
import {PARTS_PATHS} from '../settingsPaths';
import {TextActions} from '../TextActions';
import {useCheckForm} from '../useCheckForm';
import {useIdentityFlow} from '../useIdentityFlow';
import {applyPartsPage, createPartsForm, readPartsPage} from './partsForm';
import {PartsList} from './PartsList';
import {PartsSummary} from './PartsSummary';

const IPHONE_DESCRIPTION =
  'Look for **Parts and Service History** below the serial number. It only appears after a repair.';
const ANDROID_DESCRIPTION =
  'Most Android phones don’t list repairs. A few show **Part status** under Component health.';

const SUBJECT = {
  title: 'Photograph the page',
  instruction:
    'Show the **parts history**, or everything from the model name down to **Songs**.',
};

export function PartsStep(): React.JSX.Element {
  const flow = useIdentityFlow('parts');
  const [form, setForm] = useCheckForm(flow.storedCheck, createPartsForm);
  const capture = useStoredPageCapture(readPartsPage, (readParts, imagePath) =>
    setForm(current => applyPartsPage(current, readParts, imagePath)),
  );
  const {phoneFamily, target} = flow.record.inspection;
  const {parts, ...provenance} = form;
  const isIphone = phoneFamily === 'iphone';
  const hasParts = parts.length > 0;

  const confirmAction = {
    label: hasParts ? 'Confirm parts' : 'No repairs listed',
    onPress: () => flow.answerCheck(createPartsAnswer(parts, provenance)),
  };
  // On Android an absent list is no evidence, so the primary action is not a pass.
  const primaryAction =
    isIphone || hasParts ? confirmAction : flow.cannotShowAction;
  const secondaryAction = isIphone ? flow.cannotShowAction : confirmAction;

  if (capture.status !== 'idle') {
    return <CapturePage flow={flow} capture={capture} subject={SUBJECT} />;
  }
  return (
    <CheckScaffold
      flow={flow}
      footer={
        <>
          <Button {...primaryAction} />
          <TextActions
            actions={[!hasParts && secondaryAction, flow.skipAction]}
          />
        </>
      }>
      <EarlierAnswer result={flow.storedCheck.result} />
      <Heading
        title="Has it been repaired?"
        description={isIphone ? IPHONE_DESCRIPTION : ANDROID_DESCRIPTION}
      />
      <DeferredContent>
        <SettingsPath segments={PARTS_PATHS[phoneFamily]} />
        <PartsSummary form={form} phoneFamily={phoneFamily} />
        {hasParts && (
          <SectionLabel>
            {form.source === 'image' ? 'Read from your image' : 'Listed parts'}
          </SectionLabel>
        )}
        <PartsList form={form} onChange={setForm} />
        <CaptureButtons capture={capture} target={target} />
      </DeferredContent>
    </CheckScaffold>
  );
}

import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import React from 'react';
import {createBatteryAnswer, isCapacityLow} from '../../../domain/identity';
import {getNextPendingCheckKey} from '../../../domain/inspection/progress';
import {Button} from '../../../shared/components/Button';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {EarlierAnswer} from '../../../shared/components/EarlierAnswer';
import {Heading} from '../../../shared/components/Heading';
import {RowGroup} from '../../../shared/components/RowGroup';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {SettingsPath} from '../../../shared/components/SettingsPath';
import {CaptureButtons} from '../capture/CaptureButtons';
import {CapturePage} from '../capture/CapturePage';
import {SourceImage} from '../capture/SourceImage';
import {useStoredPageCapture} from '../capture/useStoredPageCapture';
import {BATTERY_PATHS} from '../settingsPaths';
import {TextActions} from '../TextActions';
import {useCheckForm} from '../useCheckForm';
import {useIdentityFlow} from '../useIdentityFlow';
import {
  applyBatteryPage,
  createBatteryForm,
  hasHealthValue,
  parseBatteryForm,
  readBatteryPage,
} from './batteryForm';
import type {BatteryForm} from './batteryForm';
import {BatteryGauge} from './BatteryGauge';
import {BatteryNoticeRow} from './BatteryNoticeRow';
import {NumberRow} from './NumberRow';

const IPHONE_INSTRUCTION =
  'Find **Maximum Capacity**. Type it below, or let us read the page.';
const ANDROID_INSTRUCTION =
  'Find the **health percentage**, not the charge level. Many Android phones don’t show it.';

const SUBJECT = {
  title: 'Photograph the page',
  instruction: 'Show the **capacity** and any message above it.',
};

export function BatteryStep(): React.JSX.Element {
  const flow = useIdentityFlow('battery');
  const [form, setForm] = useCheckForm(flow.storedCheck, createBatteryForm);
  const capture = useStoredPageCapture(readBatteryPage, (page, imagePath) =>
    setForm(current => applyBatteryPage(current, page, imagePath)),
  );
  const {phoneFamily, target} = flow.record.inspection;
  const {source, sourceImagePath} = form;
  const {reading, capacityError, cycleCountError} = parseBatteryForm(form);
  const hasValue = hasHealthValue(reading) || reading.cycleCount !== null;
  const isBeforeTests =
    getNextPendingCheckKey(flow.record, 'battery') === 'deadPixels';

  function editForm(changes: Partial<BatteryForm>): void {
    setForm({...form, ...changes, source: 'user'});
  }

  if (capture.status !== 'idle') {
    return <CapturePage flow={flow} capture={capture} subject={SUBJECT} />;
  }
  return (
    <CheckScaffold
      flow={flow}
      footer={
        <>
          <Button
            label={isBeforeTests ? 'Confirm and start the tests' : 'Confirm'}
            isDisabled={!hasValue || Boolean(capacityError ?? cycleCountError)}
            onPress={() =>
              flow.answerCheck(
                createBatteryAnswer(reading, {source, sourceImagePath}),
              )
            }
          />
          <TextActions
            actions={[!hasValue && flow.cannotShowAction, flow.skipAction]}
          />
        </>
      }>
      <EarlierAnswer result={flow.storedCheck.result} />
      <Heading title="How worn is the battery?" />
      <DeferredContent>
        <SettingsPath segments={BATTERY_PATHS[phoneFamily]} />
        <BatteryGauge
          reading={reading}
          instruction={
            phoneFamily === 'iphone' ? IPHONE_INSTRUCTION : ANDROID_INSTRUCTION
          }
        />
        <SectionLabel>
          {source === 'image' ? 'Read from your image' : 'What Settings shows'}
        </SectionLabel>
        <RowGroup>
          <NumberRow
            icon={BatteryMedium}
            tone={isCapacityLow(reading.capacityPercent) ? 'warn' : 'accent'}
            label="Maximum capacity"
            caption="In percent"
            text={form.capacityText}
            error={capacityError}
            onChangeText={capacityText => editForm({capacityText})}
          />
          <NumberRow
            icon={RefreshCw}
            tone="neutral"
            label="Cycle count"
            caption="If it’s shown"
            text={form.cycleCountText}
            error={cycleCountError}
            onChangeText={cycleCountText => editForm({cycleCountText})}
          />
          <BatteryNoticeRow
            notices={form.notices}
            onChange={notices => editForm({notices})}
          />
          {sourceImagePath && (
            <SourceImage key={sourceImagePath} imagePath={sourceImagePath} />
          )}
        </RowGroup>
        <CaptureButtons capture={capture} target={target} />
      </DeferredContent>
    </CheckScaffold>
  );
}

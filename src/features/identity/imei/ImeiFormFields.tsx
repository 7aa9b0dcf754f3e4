import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import type {Dispatch, SetStateAction} from 'react';
import {MAX_IMEI_COUNT} from '../../../config/identity';
import {ABOUT_PAGE_PATHS} from '../../../domain/device/aboutPagePaths';
import type {Inspection} from '../../../domain/inspection/types';
import {Button} from '../../../shared/components/Button';
import {IconButton} from '../../../shared/components/IconButton';
import {Notice} from '../../../shared/components/Notice';
import {ORIGIN_CHOICES} from '../capture/imageOrigins';
import type {PageCapture} from '../capture/usePageCapture';
import {ImeiExample} from '../illustrations/ImeiExample';
import {ImeiFields} from './ImeiFields';
import {isEntryEmpty, mergeScannedImeis} from './imeiForm';
import type {ImeiForm} from './imeiForm';
import {ImeiScanner} from './ImeiScanner';

interface ImeiFormFieldsProps {
  inspection: Inspection;
  form: ImeiForm;
  setForm: Dispatch<SetStateAction<ImeiForm>>;
  labelCapture: PageCapture;
  settingsCapture: PageCapture;
  isSubmitted: boolean;
  isMatch: boolean;
}

export function ImeiFormFields({
  inspection,
  form,
  setForm,
  labelCapture,
  settingsCapture,
  isSubmitted,
  isMatch,
}: ImeiFormFieldsProps): React.JSX.Element {
  const {label, settings, hasLabel} = form;
  const canAddSettingsImei =
    !isMatch &&
    !isEntryEmpty(settings) &&
    settings.texts.length < MAX_IMEI_COUNT;

  function updateForm(changes: Partial<ImeiForm>): void {
    setForm(current => ({...current, ...changes}));
  }

  function applyScan(imeis: string[]): void {
    setForm(current => ({
      ...current,
      label: mergeScannedImeis(current.label, imeis),
    }));
  }

  return (
    <>
      {hasLabel ? (
        <>
          <ImeiScanner
            capture={labelCapture}
            hasImei={!isEntryEmpty(label)}
            onImeisScanned={applyScan}
          />
          <ImeiFields
            labels={['On the tray or box', 'Second IMEI on the box']}
            entry={label}
            isSubmitted={isSubmitted}
            onChange={entry => updateForm({label: entry})}
          />
        </>
      ) : (
        <Notice
          tone="neutral"
          icon={CircleDashed}
          title="The match stays Not verified"
          message="Recent phones have no printed IMEI. The one in Settings still goes in your report."
          action={{
            label: 'I have a box, receipt or listing',
            onPress: () => updateForm({hasLabel: true}),
          }}
        />
      )}
      <ImeiFields
        labels={[
          ABOUT_PAGE_PATHS[inspection.phoneFamily].join(' › '),
          'Second IMEI in Settings',
        ]}
        entry={settings}
        isSubmitted={isSubmitted}
        actions={ORIGIN_CHOICES[inspection.target].map(choice => (
          <IconButton
            key={choice.origin}
            icon={choice.icon}
            label={choice.accessibilityLabel}
            variant="plain"
            onPress={() => settingsCapture.startCapture(choice.origin)}
          />
        ))}
        onChange={entry => updateForm({settings: entry})}
      />
      {canAddSettingsImei && (
        <Button
          label="Add a second IMEI"
          icon={Plus}
          variant="text"
          onPress={() =>
            updateForm({
              settings: {...settings, texts: [...settings.texts, '']},
            })
          }
        />
      )}
      {!hasLabel && <ImeiExample phoneFamily={inspection.phoneFamily} />}
      {isMatch && (
        <Notice
          tone="pass"
          icon={Check}
          title="The IMEIs match"
          message="This can’t show whether the phone is blacklisted."
          isAnnounced
        />
      )}
    </>
  );
}

import React from 'react';
import type {
  DeviceSummary,
  InspectionTarget,
  PhoneFamily,
} from '../../domain/inspection/types';
import {AppText} from '../../shared/components/AppText';
import {ChoiceChips} from '../../shared/components/ChoiceChips';
import {SectionLabel} from '../../shared/components/SectionLabel';

const TARGETS = [
  {value: 'thisPhone', label: 'This phone'},
  {value: 'anotherPhone', label: 'Another phone'},
] as const;

const FAMILIES = [
  {value: 'iphone', label: 'iPhone'},
  {value: 'samsung', label: 'Samsung'},
  {value: 'pixel', label: 'Pixel'},
  {value: 'otherAndroid', label: 'Other Android'},
] as const;

interface PhonePickerProps {
  target: InspectionTarget;
  otherPhoneFamily: PhoneFamily;
  thisDevice: DeviceSummary;
  onChange: (
    changes: {target: InspectionTarget} | {otherPhoneFamily: PhoneFamily},
  ) => void;
}

export function PhonePicker({
  target,
  otherPhoneFamily,
  thisDevice,
  onChange,
}: PhonePickerProps): React.JSX.Element {
  return (
    <>
      <SectionLabel>Phone to check</SectionLabel>
      <ChoiceChips
        label="Phone to check"
        choices={TARGETS}
        selectedValue={target}
        onSelect={value => onChange({target: value})}
      />
      {target === 'anotherPhone' && (
        <>
          <SectionLabel>Kind of phone</SectionLabel>
          <ChoiceChips
            label="Kind of phone"
            choices={FAMILIES}
            selectedValue={otherPhoneFamily}
            onSelect={value => onChange({otherPhoneFamily: value})}
          />
        </>
      )}
      <AppText variant="caption" color="secondaryText">
        {target === 'thisPhone'
          ? `OnceOver measures the phone in your hand: ${thisDevice.model}, ${thisDevice.os}.`
          : 'OnceOver guides you through that phone’s own apps.'}
      </AppText>
    </>
  );
}

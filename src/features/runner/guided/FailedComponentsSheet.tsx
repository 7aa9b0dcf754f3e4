import React, {useState} from 'react';
import {COMPONENT_TITLES} from '../../../domain/inspection/checks';
import type {
  ComponentKey,
  ComponentResult,
} from '../../../domain/inspection/types';
import {AppText} from '../../../shared/components/AppText';
import {BottomSheet} from '../../../shared/components/BottomSheet';
import {Button} from '../../../shared/components/Button';
import {OptionCard} from '../../../shared/components/OptionCard';

interface FailedComponentsSheetProps {
  componentKeys: ComponentKey[];
  onConfirm: (failedComponents: ComponentResult[]) => void;
  onClose: () => void;
}

/** Each failed component counts towards the verdict, so one Fail is not enough to record. */
export function FailedComponentsSheet({
  componentKeys,
  onConfirm,
  onClose,
}: FailedComponentsSheetProps): React.JSX.Element {
  const [selection, setSelection] = useState<
    Partial<Record<ComponentKey, boolean>>
  >({});
  const failedComponents = componentKeys
    .filter(key => selection[key])
    .map((key): ComponentResult => ({
      key,
      result: 'fail',
      measurement: null,
      unit: null,
    }));
  return (
    <BottomSheet
      isVisible
      title="What failed?"
      onClose={onClose}
      footer={
        <Button
          label="Record the fault"
          tone="fail"
          isDisabled={failedComponents.length === 0}
          onPress={() => onConfirm(failedComponents)}
        />
      }>
      <AppText color="secondaryText">
        Choose every part that did not work.
      </AppText>
      {componentKeys.map(key => (
        <OptionCard
          key={key}
          role="checkbox"
          label={COMPONENT_TITLES[key]}
          isSelected={selection[key] ?? false}
          onSelect={() => setSelection({...selection, [key]: !selection[key]})}>
          <AppText variant="bodyStrong">{COMPONENT_TITLES[key]}</AppText>
        </OptionCard>
      ))}
    </BottomSheet>
  );
}

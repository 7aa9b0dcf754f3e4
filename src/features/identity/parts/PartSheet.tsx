import React, {useState} from 'react';
import type {Part, PartStatus} from '../../../domain/inspection/types';
import {PART_NAMES} from '../../../domain/ocr';
import {BottomSheet} from '../../../shared/components/BottomSheet';
import {Button} from '../../../shared/components/Button';
import {ChoiceChips} from '../../../shared/components/ChoiceChips';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {PART_STATUS_LABELS} from './partsForm';

const NAME_CHOICES = [...PART_NAMES, 'Other part'].map(name => ({
  value: name,
  label: name,
}));

const STATUS_CHOICES = (Object.keys(PART_STATUS_LABELS) as PartStatus[]).map(
  status => ({value: status, label: PART_STATUS_LABELS[status]}),
);

interface PartSheetProps {
  /** Null to add a part. */
  part: Part | null;
  /** Receives null when the user removes `part`. */
  onSave: (part: Part | null) => void;
  onClose: () => void;
}

export function PartSheet({
  part,
  onSave,
  onClose,
}: PartSheetProps): React.JSX.Element {
  const [name, setName] = useState(part?.name ?? null);
  const [status, setStatus] = useState(part?.status ?? null);
  const editedPart = name && status ? {name, status} : null;
  return (
    <BottomSheet
      isVisible
      title={part ? 'Correct this part' : 'Add a part'}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Save part"
            isDisabled={!editedPart}
            onPress={() => onSave(editedPart)}
          />
          {part && (
            <Button
              label="Remove part"
              variant="text"
              tone="fail"
              onPress={() => onSave(null)}
            />
          )}
        </>
      }>
      <SectionLabel>Part</SectionLabel>
      <ChoiceChips
        label="Part"
        choices={NAME_CHOICES}
        selectedValue={name}
        onSelect={setName}
      />
      <SectionLabel>Settings says</SectionLabel>
      <ChoiceChips
        label="Settings says"
        choices={STATUS_CHOICES}
        selectedValue={status}
        onSelect={setStatus}
      />
    </BottomSheet>
  );
}

import React from 'react';
import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import {Notice} from './Notice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  /** Why the last confirmation failed. */
  error?: string | null;
  onConfirm: ButtonProps['onPress'];
  onCancel: () => void;
}

/** Asks before an action that deletes or discards something. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): React.JSX.Element {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone="fail"
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={onCancel} />
        </>
      }>
      <AppText color="secondaryText">{message}</AppText>
      {error ? <Notice tone="fail" message={error} isAnnounced /> : null}
    </BottomSheet>
  );
}

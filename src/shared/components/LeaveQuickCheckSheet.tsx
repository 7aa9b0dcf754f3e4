import React from 'react';
import {ConfirmSheet} from './ConfirmSheet';

interface LeaveQuickCheckSheetProps {
  isVisible: boolean;
  onLeave: () => void;
  onStay: () => void;
}

export function LeaveQuickCheckSheet({
  isVisible,
  onLeave,
  onStay,
}: LeaveQuickCheckSheetProps): React.JSX.Element {
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Leave this Quick Check?"
      message="A Quick Check is not kept. Its answers will be gone when you leave."
      confirmLabel="Leave and discard"
      cancelLabel="Stay"
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import {getAnswerSummary} from '../../domain/checklist/answerSummaries';
import type {
  ChecklistAnswer,
  ChecklistKey,
} from '../../domain/inspection/types';
import {Button} from '../../shared/components/Button';
import {WrappingRow} from '../../shared/components/WrappingRow';

interface ItemActionsProps {
  itemKey: ChecklistKey;
  onAnswer: (result: ChecklistAnswer['result']) => Promise<void>;
}

export function ItemActions({
  itemKey,
  onAnswer,
}: ItemActionsProps): React.JSX.Element {
  return (
    <>
      <WrappingRow>
        <Button
          label="Yes"
          variant="tinted"
          tone="pass"
          icon={Check}
          onPress={() => onAnswer('pass')}
        />
        <Button
          label="No"
          variant="tinted"
          tone="fail"
          icon={X}
          onPress={() => onAnswer('fail')}
        />
        <Button
          label="Skip"
          variant="outline"
          onPress={() => onAnswer('skipped')}
        />
      </WrappingRow>
      {itemKey === 'listingMatch' && (
        <Button
          label={getAnswerSummary(itemKey, 'warn')}
          variant="text"
          onPress={() => onAnswer('warn')}
        />
      )}
    </>
  );
}

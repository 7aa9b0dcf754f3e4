import React from 'react';
import {Button} from '../../shared/components/Button';
import {WrappingRow} from '../../shared/components/WrappingRow';

export const CANNOT_SHOW_LABEL = "This phone can't show it";

interface SkipActionsProps {
  /** Another answer, shown beside Skip. */
  alternative?: {label: string; onPress: () => void};
  onSkip: () => void;
}

/** The last row of an identity check's footer. */
export function SkipActions({
  alternative,
  onSkip,
}: SkipActionsProps): React.JSX.Element {
  return (
    <WrappingRow>
      {alternative && <Button {...alternative} variant="text" />}
      <Button label="Skip" variant="text" onPress={onSkip} />
    </WrappingRow>
  );
}

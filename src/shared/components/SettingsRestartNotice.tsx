import React from 'react';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';
import {Notice} from './Notice';

/** Accompanies an "Open Settings" button. It renders only during a Quick Check. */
export function SettingsRestartNotice(): React.JSX.Element | null {
  const {record} = useActiveInspection();
  return record?.inspection.isQuick ? (
    <Notice
      tone="warn"
      message="A change in Settings can restart the app, which ends this Quick Check."
    />
  ) : null;
}

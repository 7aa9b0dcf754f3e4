import React from 'react';
import type {
  ChecklistKey,
  InspectionRecord,
} from '../../domain/inspection/types';
import {SettingsPath} from '../../shared/components/SettingsPath';
import {CHECKLIST_SCENES} from './illustrations/checklistScenes';
import {UnpluggedScene} from './illustrations/conditionScenes';
import {SceneCard} from './illustrations/SceneCard';
import {ItemEvidence} from './ItemEvidence';
import {useChargingState} from './useChargingState';

interface ItemVisualsProps {
  itemKey: ChecklistKey;
  record: InspectionRecord;
  settingsPath?: readonly string[];
}

/** An item's evidence, Settings path and drawing. The evidence and the drawing share one charging state. */
export function ItemVisuals({
  itemKey,
  record,
  settingsPath,
}: ItemVisualsProps): React.JSX.Element {
  const {target, phoneFamily} = record.inspection;
  const chargingState = useChargingState(
    itemKey === 'wiredCharging' && target === 'thisPhone',
  );
  return (
    <>
      <ItemEvidence
        itemKey={itemKey}
        record={record}
        chargingState={chargingState}
      />
      {settingsPath && <SettingsPath segments={settingsPath} />}
      <SceneCard
        scene={
          chargingState === 'waiting'
            ? UnpluggedScene
            : CHECKLIST_SCENES[itemKey]
        }
        isIphone={phoneFamily === 'iphone'}
      />
    </>
  );
}

import React from 'react';
import type {IdentityKind} from '../../domain/inspection/types';
import {BatteryStep} from './battery/BatteryStep';
import {ImeiStep} from './imei/ImeiStep';
import {LockStep} from './locks/LockStep';
import {PartsStep} from './parts/PartsStep';

export function IdentityScreen({
  kind,
}: {
  kind: IdentityKind;
}): React.JSX.Element {
  switch (kind) {
    case 'imei':
      return <ImeiStep />;
    case 'parts':
      return <PartsStep />;
    case 'battery':
      return <BatteryStep />;
    default:
      return <LockStep kind={kind} />;
  }
}

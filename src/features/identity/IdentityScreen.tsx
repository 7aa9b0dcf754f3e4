import React from 'react';
import type {ScreenProps} from '../../shared/routes';
import {BatteryStep} from './battery/BatteryStep';
import {ImeiStep} from './imei/ImeiStep';
import {LockStep} from './locks/LockStep';
import {PartsStep} from './parts/PartsStep';

export function IdentityScreen({
  route,
}: ScreenProps<'Identity'>): React.JSX.Element {
  const {kind} = route.params;
  switch (kind) {
    case 'imei':
      return <ImeiStep />;
    case 'parts':
      return <PartsStep />;
    case 'battery':
      return <BatteryStep />;
    default:
      return <LockStep key={kind} kind={kind} />;
  }
}

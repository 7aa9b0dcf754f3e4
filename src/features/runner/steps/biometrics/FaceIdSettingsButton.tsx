import React from 'react';
import {OpenSettingsButton} from '../../../../shared/components/OpenSettingsButton';
import {useServices} from '../../../../shared/providers/ServicesProvider';

/** Opens the app's page in Settings, where iOS keeps the Face ID permission. */
export function FaceIdSettingsButton(): React.JSX.Element {
  const {permissions} = useServices();

  function openSettings(): void {
    permissions
      .openSettings()
      .catch(error => console.warn('Opening Settings failed', error));
  }

  return <OpenSettingsButton onPress={openSettings} />;
}

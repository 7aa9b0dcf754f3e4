import {Button} from '../../../../shared/components/Button';
import {SettingsRestartNotice} from '../../../../shared/components/SettingsRestartNotice';
import {useServices} from '../../../../shared/providers/ServicesProvider';

/** Opens the app's page in Settings, where iOS keeps the Face ID permission. */
export function FaceIdSettingsButton(): React.JSX.Element {
  const {permissions} = useServices();

  function openSettings(): void {
    permissions
      .openSettings()
      .catch(error => console.warn('Opening Settings failed', error));
  }

  return (
    <>
      <SettingsRestartNotice />
      <Button label="Open Settings" variant="tinted" onPress={openSettings} />
    </>
  );
}

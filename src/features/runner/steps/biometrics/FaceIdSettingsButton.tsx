import {AppText} from '../../../../shared/components/AppText';
import {Button} from '../../../../shared/components/Button';
import {useRunningRecord} from '../../../../shared/hooks/useRunningRecord';
import {useServices} from '../../../../shared/providers/ServicesProvider';

/** Opens the app's page in Settings, where iOS keeps the Face ID permission. */
export function FaceIdSettingsButton(): React.JSX.Element {
  const {permissions} = useServices();
  const {isQuick} = useRunningRecord().inspection;

  function openSettings(): void {
    permissions
      .openSettings()
      .catch(error => console.warn('Opening Settings failed', error));
  }

  return (
    <>
      <Button label="Open Settings" variant="tinted" onPress={openSettings} />
      {isQuick && (
        <AppText variant="caption" color="secondaryText" isCentered>
          A change in Settings can restart the app, which ends this Quick Check.
        </AppText>
      )}
    </>
  );
}

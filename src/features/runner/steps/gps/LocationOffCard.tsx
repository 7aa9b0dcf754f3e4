import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';
import {IconTile} from '../../../../shared/components/IconTile';
import {SettingsPath} from '../../../../shared/components/SettingsPath';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {useServices} from '../../../../shared/providers/ServicesProvider';

const TITLE = 'Location is off';
const SETTINGS_PATHS = {
  ios: ['Settings', 'Privacy & Security', 'Location Services'],
  android: ['Settings', 'Location'],
};

export function LocationOffCard(): React.JSX.Element {
  const {deviceInfo} = useServices();
  useAnnouncement(TITLE);
  return (
    <Card style={styles.card}>
      <IconTile icon={MapPinOff} tone="warn" size={56} />
      <AppText role="heading" variant="button" isCentered>
        {TITLE}
      </AppText>
      <AppText color="secondaryText" isCentered>
        That is a setting, not a fault. Turn it on, then come back or tap Retry.
      </AppText>
      <SettingsPath segments={SETTINGS_PATHS[deviceInfo.platform]} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}});

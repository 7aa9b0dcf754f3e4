import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import React from 'react';
import {AppText} from '../../../../shared/components/AppText';
import {Card} from '../../../../shared/components/Card';
import {CardTitle} from '../../../../shared/components/CardTitle';
import {SettingsPath} from '../../../../shared/components/SettingsPath';
import {useAnnouncement} from '../../../../shared/hooks/useAnnouncement';
import {useServices} from '../../../../shared/providers/ServicesProvider';

const TITLE = 'Location is off';
export const LOCATION_SETTINGS_PATHS = {
  ios: ['Settings', 'Privacy & Security', 'Location Services'],
  android: ['Settings', 'Location'],
};

export function LocationOffCard(): React.JSX.Element {
  const {deviceInfo} = useServices();
  useAnnouncement(TITLE);
  return (
    <Card>
      <CardTitle title={TITLE} icon={MapPinOff} tone="warn" />
      <AppText color="secondaryText">
        That is a setting, not a fault. Turn it on, then come back or tap Retry.
      </AppText>
      <SettingsPath segments={LOCATION_SETTINGS_PATHS[deviceInfo.platform]} />
    </Card>
  );
}

import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import {PERMISSION_NAMES} from '../../services/device/permissions';
import {AppText} from '../../shared/components/AppText';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {useServices} from '../../shared/providers/ServicesProvider';
import type {ScreenProps} from '../../shared/routes';
import {DeleteDataRow} from './DeleteDataRow';
import {LEGAL_TITLES} from './legalText';
import {PermissionRow} from './PermissionRow';
import {SubscriptionSection} from './SubscriptionSection';
import {ThemeRow} from './ThemeRow';

const LEGAL_ROWS = [
  {document: 'privacy', icon: ShieldCheck, caption: 'What stays on this phone'},
  {document: 'terms', icon: FileText, caption: 'Verdicts and subscriptions'},
  {document: 'licences', icon: BookOpen, caption: 'Software and fonts we use'},
] as const;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): React.JSX.Element {
  const {deviceInfo} = useServices();
  return (
    <Screen
      header={
        <ScreenHeader title="Settings" onLeadingPress={navigation.goBack} />
      }>
      <SubscriptionSection />

      <DeferredContent>
        <SectionLabel>Permissions</SectionLabel>
        <RowGroup>
          {PERMISSION_NAMES.map(name => (
            <PermissionRow key={name} name={name} />
          ))}
        </RowGroup>

        <SectionLabel>App</SectionLabel>
        <RowGroup>
          <ThemeRow />
          <DeleteDataRow />
        </RowGroup>

        <SectionLabel>About</SectionLabel>
        <RowGroup>
          {LEGAL_ROWS.map(({document, icon, caption}) => (
            <ListRow
              key={document}
              icon={icon}
              tone="neutral"
              title={LEGAL_TITLES[document]}
              caption={caption}
              onPress={() => navigation.navigate('Legal', {document})}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText" isCentered>
          OnceOver {deviceInfo.getAppVersion()}
        </AppText>
      </DeferredContent>
    </Screen>
  );
}

import Banknote from 'lucide-react-native/icons/banknote';
import Cable from 'lucide-react-native/icons/cable';
import Coffee from 'lucide-react-native/icons/coffee';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import React from 'react';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Heading} from '../../shared/components/Heading';
import {ListRow} from '../../shared/components/ListRow';
import {Notice} from '../../shared/components/Notice';
import {RowGroup} from '../../shared/components/RowGroup';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useServices} from '../../shared/providers/ServicesProvider';
import type {ScreenProps} from '../../shared/routes';
import {MeetingScene} from './illustrations/MeetingScene';
import {SceneCard} from './illustrations/SceneCard';

const SELLER_MESSAGE = {
  subject: 'Before we meet about the phone',
  message: [
    'Hi! I’d like to check the phone for about 10 minutes before I pay. Could you please:',
    '',
    '• Charge it',
    '• Bring the box and the receipt',
    '• Back it up, so that we can erase it together',
    '• Have your account password ready',
    '• On an iPhone, turn off Stolen Device Protection at home (elsewhere it can take an hour)',
    '',
    'Thank you!',
  ].join('\n'),
};

const SAFETY_TIPS = [
  {
    icon: Coffee,
    title: 'Meet in public, by day',
    caption: 'A café or a carrier shop, with Wi-Fi and people around',
  },
  {
    icon: Users,
    title: 'Don’t go alone',
    caption: 'Bring a friend, or tell someone where you will be',
  },
  {
    icon: Cable,
    title: 'Bring your own kit',
    caption: 'Your SIM, a SIM eject tool, a cable and a power bank',
  },
  {
    icon: Banknote,
    title: 'Pay last',
    caption: 'Send no deposit, and leave if you are rushed',
  },
];

export function PrepareMeetingScreen({
  navigation,
}: ScreenProps<'PrepareMeeting'>): React.JSX.Element {
  const {shareSheet, deviceInfo} = useServices();
  const {runOperation, isRunning, retry} = useAsyncAction();

  function sendMessage(): void {
    void runOperation(async () => {
      await shareSheet.shareText(SELLER_MESSAGE);
    });
  }

  return (
    <Screen
      isPinnedToEnd={retry !== null}
      header={
        <ScreenHeader
          title="Prepare the meeting"
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Send to the seller"
          icon={Send}
          isBusy={isRunning}
          onPress={sendMessage}
        />
      }>
      <Heading
        title="Ask the seller to come ready"
        description="An honest seller will not mind any of this."
      />
      <SceneCard
        scene={MeetingScene}
        isIphone={deviceInfo.platform === 'ios'}
      />
      <DeferredContent>
        <SectionLabel>Your message</SectionLabel>
        <Card>
          <AppText selectable>{SELLER_MESSAGE.message}</AppText>
        </Card>
        <SectionLabel>Meet safely</SectionLabel>
        <RowGroup>
          {SAFETY_TIPS.map(tip => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </RowGroup>
        {retry && (
          <Notice
            tone="fail"
            icon={TriangleAlert}
            message="The share sheet couldn’t be opened. Try again, or press and hold the message to copy it."
            isAnnounced
          />
        )}
      </DeferredContent>
    </Screen>
  );
}

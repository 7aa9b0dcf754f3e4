import {useNavigation} from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Zap from 'lucide-react-native/icons/zap';
import React from 'react';
import {Entrance} from '../../shared/components/Entrance';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {DraftCard} from './DraftCard';
import {HeroCard} from './HeroCard';

export function HomeActions(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <>
      <Entrance>
        <HeroCard
          onStart={() =>
            navigation.navigate('Inspection', {initialPage: 'setup'})
          }
        />
      </Entrance>
      <DraftCard />
      <Entrance index={2}>
        <RowGroup>
          <ListRow
            icon={Zap}
            title="Quick Check"
            caption="The same tests, nothing saved"
            onPress={() =>
              navigation.navigate('Inspection', {
                initialPage: 'setup',
                isQuick: true,
              })
            }
          />
          <ListRow
            icon={MessagesSquare}
            title="Prepare the meeting"
            caption="What to ask the seller to bring"
            onPress={() => navigation.navigate('PrepareMeeting')}
          />
        </RowGroup>
      </Entrance>
    </>
  );
}

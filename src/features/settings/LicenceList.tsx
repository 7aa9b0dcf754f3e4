import BookOpen from 'lucide-react-native/icons/book-open';
import React, {useState} from 'react';
import {View} from 'react-native';
import LICENCES from '../../assets/licences.json';
import {formatCount} from '../../domain/format/formatText';
import {AppText} from '../../shared/components/AppText';
import {BottomSheet} from '../../shared/components/BottomSheet';
import {Card} from '../../shared/components/Card';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Heading} from '../../shared/components/Heading';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';

type Licence = (typeof LICENCES)[number];

export function LicenceList(): React.JSX.Element {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <>
      <Heading
        title="Built on open source"
        description="Choose a licence to read it and to see which parts of OnceOver it covers."
      />
      <DeferredContent>
        <RowGroup>
          {LICENCES.map(licence => (
            <ListRow
              key={licence.id}
              icon={BookOpen}
              title={licence.name}
              caption={formatCount(licence.components.length, 'component')}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText">
          Google’s ML Kit, Play services and Play Billing libraries are used
          under Google’s own terms.
        </AppText>
      </DeferredContent>
      {openLicence && (
        <BottomSheet
          isVisible
          isFullHeight
          title={openLicence.name}
          onClose={() => setOpenLicence(null)}>
          <DeferredContent>
            <Card>
              {openLicence.components.map(({name, notice}) => (
                <View key={name}>
                  <AppText variant="bodyStrong">{name}</AppText>
                  {notice ? (
                    <AppText variant="caption" color="secondaryText">
                      {notice}
                    </AppText>
                  ) : null}
                </View>
              ))}
            </Card>
            <AppText variant="caption" color="secondaryText">
              {openLicence.text}
            </AppText>
          </DeferredContent>
        </BottomSheet>
      )}
    </>
  );
}

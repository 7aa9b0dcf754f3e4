import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {CardTitle} from '../../shared/components/CardTitle';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Heading} from '../../shared/components/Heading';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import type {ScreenProps} from '../../shared/routes';
import {LEGAL_DOCUMENTS, LEGAL_TITLES} from './legalText';
import {LicenceList} from './LicenceList';

export function LegalScreen({
  navigation,
  route,
}: ScreenProps<'Legal'>): React.JSX.Element {
  const {document} = route.params;
  return (
    <Screen
      header={
        <ScreenHeader
          title={LEGAL_TITLES[document]}
          onLeadingPress={navigation.goBack}
        />
      }>
      {document === 'licences' ? (
        <LicenceList />
      ) : (
        <LegalSections document={document} />
      )}
    </Screen>
  );
}

function LegalSections({
  document,
}: {
  document: keyof typeof LEGAL_DOCUMENTS;
}): React.JSX.Element {
  const {headline, introduction, sections} = LEGAL_DOCUMENTS[document];
  return (
    <>
      <Heading title={headline} description={introduction} />
      <DeferredContent>
        {sections.map(({icon, title, body}) => (
          <Card key={title} style={styles.section}>
            <CardTitle title={title} icon={icon} iconSize={36} />
            <AppText color="secondaryText">{body}</AppText>
          </Card>
        ))}
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.sm}});

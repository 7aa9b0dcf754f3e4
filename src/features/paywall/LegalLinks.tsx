import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {SpringPressable} from '../../shared/components/SpringPressable';

const LINKS = [
  {label: 'Terms', document: 'terms'},
  {label: 'Privacy', document: 'privacy'},
] as const;

export function LegalLinks(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LINKS.map(({label, document}) => (
        <SpringPressable
          key={document}
          role="link"
          aria-label={label}
          onPress={() => navigation.navigate('Legal', {document})}
          style={styles.link}>
          <AppText variant="pill" color="accent">
            {label}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});

import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../config/designTokens';
import type {StoreProduct} from '../../services/device/billing';
import {AppText} from '../../shared/components/AppText';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {describeRenewal} from './planText';

const LINKS = [
  {label: 'Terms', document: 'terms'},
  {label: 'Privacy', document: 'privacy'},
] as const;

/** The renewal terms of `product`, if any, and the legal links. */
export function PurchaseTerms({
  product,
}: {
  product: StoreProduct | undefined;
}): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <View>
      {product && (
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          style={styles.renewal}>
          {describeRenewal(product)}
        </AppText>
      )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  renewal: {marginTop: spacing.xs, marginBottom: -spacing.sm},
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});

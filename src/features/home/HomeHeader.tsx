import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sizes, spacing} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {IconButton} from '../../shared/components/IconButton';
import {Logo} from '../../shared/components/Logo';
import {Pill} from '../../shared/components/Pill';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';

/** In a narrower window, the pill shares the brand's row only without its icon. */
const MIN_ICON_WINDOW_WIDTH = 350;

export function HomeHeader(): React.JSX.Element {
  const navigation = useNavigation();
  const {isPremium} = useSubscription();
  const hasPillIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo size={36} />
        <AppText role="heading" variant="heading">
          OnceOver
        </AppText>
      </View>
      <View style={styles.actions}>
        {isPremium ? (
          <View>
            <Pill
              label="Premium"
              tone="warn"
              icon={hasPillIcon ? Crown : undefined}
            />
          </View>
        ) : (
          <SpringPressable
            role="button"
            aria-label="Upgrade"
            onPress={() => navigation.navigate('Paywall')}
            style={styles.upgrade}>
            <Pill label="Upgrade" icon={hasPillIcon ? Sparkles : undefined} />
          </SpringPressable>
        )}
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  actions: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  upgrade: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});

import Palette from 'lucide-react-native/icons/palette';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {BottomSheet} from '../../shared/components/BottomSheet';
import {ListRow} from '../../shared/components/ListRow';
import {Notice} from '../../shared/components/Notice';
import {OptionCard} from '../../shared/components/OptionCard';
import {useRetryableAction} from '../../shared/hooks/useRetryableAction';
import {useThemePreference} from '../../shared/providers/StoredThemeProvider';
import {
  THEME_PREFERENCES,
  type ThemePreference,
} from '../../shared/providers/ThemeProvider';
import {ThemeSwatch} from './ThemeSwatch';

const THEME_TEXT: Record<ThemePreference, {title: string; caption: string}> = {
  system: {title: 'System', caption: 'Same as the phone'},
  light: {title: 'Light', caption: 'Always light'},
  dark: {title: 'Dark', caption: 'Always dark'},
};

export function ThemeRow(): React.JSX.Element {
  const {preference, setPreference} = useThemePreference();
  const {runOperation, retry} = useRetryableAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTheme(option: ThemePreference): void {
    void runOperation(async () => {
      await setPreference(option);
      setIsSheetVisible(false);
    });
  }

  return (
    <>
      <ListRow
        icon={Palette}
        title="Theme"
        caption={THEME_TEXT[preference].caption}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Theme"
        onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" aria-label="Theme" style={styles.options}>
          {THEME_PREFERENCES.map(option => (
            <OptionCard
              key={option}
              label={THEME_TEXT[option].title}
              isSelected={option === preference}
              onSelect={() => selectTheme(option)}>
              <View style={styles.option}>
                <View style={styles.text}>
                  <AppText variant="bodyStrong">
                    {THEME_TEXT[option].title}
                  </AppText>
                  <AppText variant="caption" color="secondaryText">
                    {THEME_TEXT[option].caption}
                  </AppText>
                </View>
                <ThemeSwatch preference={option} />
              </View>
            </OptionCard>
          ))}
        </View>
        {retry && (
          <Notice
            tone="fail"
            message="The theme could not be saved, so it lasts only until you close the app."
            action={{label: 'Retry', onPress: retry}}
            isAnnounced
          />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
  option: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});

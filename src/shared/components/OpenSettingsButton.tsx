import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {useActiveInspection} from '../providers/ActiveInspectionProvider';
import {AppText} from './AppText';
import {Button} from './Button';

/** A permission change can restart the app, so during a Quick Check it carries a warning. */
export function OpenSettingsButton({
  onPress,
}: {
  onPress: () => void;
}): React.JSX.Element {
  const {record} = useActiveInspection();
  return (
    <View style={styles.container}>
      <Button label="Open Settings" variant="tinted" onPress={onPress} />
      {record?.inspection.isQuick && (
        <AppText variant="caption" color="warn" isCentered>
          A change in Settings can restart the app, which ends this Quick Check.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: spacing.sm}});

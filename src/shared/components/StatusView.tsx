import type {LucideIcon} from 'lucide-react-native';
import React from 'react';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {Tone} from '../../config/designTokens';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../providers/ThemeProvider';
import {AppText} from './AppText';
import {Button} from './Button';
import type {ButtonProps} from './Button';
import {IconTile} from './IconTile';

interface StatusViewProps {
  title: string;
  message?: string;
  /** The picture above the title is a spinner, an icon tile or an illustration. */
  isLoading?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** The loading, empty and error state of a screen or a card. */
export function StatusView({
  title,
  message,
  isLoading = false,
  icon,
  tone,
  illustration,
  action,
}: StatusViewProps): React.JSX.Element {
  const {colors} = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {isLoading && (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      )}
      {icon && <IconTile icon={icon} tone={tone} size={64} />}
      {illustration}
      <View style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  text: {gap: 6, maxWidth: '100%', width: 300},
  action: {minWidth: 180, maxWidth: '100%', paddingHorizontal: spacing.xl},
});

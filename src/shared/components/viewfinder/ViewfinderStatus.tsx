import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {darkColors, fixedColors, spacing} from '../../../config/designTokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {CameraFailure, CameraSession} from '../../hooks/useCameraSession';
import {AppText} from '../AppText';
import {Button} from '../Button';

const FAILURE_TEXT: Record<CameraFailure, {title: string; message: string}> = {
  noDevices: {
    title: 'No camera was found',
    message: 'The phone may still be waking its cameras.',
  },
  inUse: {
    title: 'The camera is busy',
    message: 'End any video call or app that is using it.',
  },
  restricted: {
    title: 'The camera is switched off',
    message: 'Check Do Not Disturb, privacy switches and work profiles.',
  },
  failed: {
    title: 'The camera did not start',
    message: 'If this repeats, see whether the Camera app works.',
  },
};

/** Covers the preview of a session that is not running. */
export function ViewfinderStatus({
  session,
  onRetry,
}: {
  session: CameraSession;
  onRetry?: () => void;
}): React.JSX.Element {
  const failure = session.status === 'absent' ? 'noDevices' : session.failure;
  const text = failure && FAILURE_TEXT[failure];
  useAnnouncement(text?.title);

  if (!text) {
    const isLoading = session.viewProps.isActive || !session.selection;
    return (
      <View style={[styles.container, isLoading && styles.opaque]}>
        {isLoading && (
          <>
            <ActivityIndicator
              aria-label="Starting the camera"
              color={darkColors.secondaryText}
            />
            <AppText
              aria-hidden
              variant="caption"
              isCentered
              style={styles.message}>
              Starting the camera
            </AppText>
          </>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.container, styles.opaque]}>
      <CameraOff color={darkColors.warn} size={32} />
      <AppText variant="bodyStrong" isCentered style={styles.title}>
        {text.title}
      </AppText>
      <AppText isCentered style={styles.message}>
        {text.message}
      </AppText>
      {onRetry && (
        <Button
          label="Retry"
          accessibilityLabel="Retry the camera"
          variant="inverse"
          icon={RotateCcw}
          onPress={onRetry}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  opaque: {backgroundColor: fixedColors.viewfinder},
  title: {color: darkColors.text},
  message: {color: darkColors.secondaryText},
  button: {minWidth: 140, marginTop: spacing.sm},
});

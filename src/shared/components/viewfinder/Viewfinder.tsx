import React from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {darkColors, fixedColors, radius} from '../../../config/designTokens';
import type {CameraViewProps} from '../../../services/device/camera';
import type {CameraSession} from '../../hooks/useCameraSession';
import {useServices} from '../../providers/ServicesProvider';
import {FocusArea} from './FocusArea';
import {ViewfinderStatus} from './ViewfinderStatus';

interface ViewfinderProps extends Pick<
  CameraViewProps,
  'photoResolution' | 'onBarcodesScanned'
> {
  session: CameraSession;
  /** Names the preview for screen readers, and enables tap to focus. */
  label?: string;
  isTorchOn?: boolean;
  /** Multiplies the zoom of the selected camera. */
  zoomFactor?: number;
  /** Adds Retry to a failure. Omit it where the screen's footer has Retry. */
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the preview while the camera is running. */
  children?: ReactNode;
}

/** The dark card that shows a camera session: starting, live or failed. */
export function Viewfinder({
  session,
  label,
  isTorchOn = false,
  zoomFactor = 1,
  onRetry,
  style,
  children,
  ...cameraProps
}: ViewfinderProps): React.JSX.Element {
  const {CameraView} = useServices().camera;
  const {selection, status} = session;
  const isRunning = status === 'running';
  return (
    <View style={[styles.card, style]}>
      {selection && (
        <CameraView
          key={session.viewKey}
          {...session.viewProps}
          {...cameraProps}
          deviceId={selection.device.id}
          zoom={Math.min(selection.zoom * zoomFactor, selection.device.maxZoom)}
          // iOS ignores a torch that is set before the session starts.
          isTorchOn={isTorchOn && isRunning}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isRunning && label && selection?.device.supportsFocus && (
        <FocusArea label={label} onFocusAt={session.focus} />
      )}
      {isRunning ? (
        children
      ) : (
        <ViewfinderStatus session={session} onRetry={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: fixedColors.viewfinder,
  },
});

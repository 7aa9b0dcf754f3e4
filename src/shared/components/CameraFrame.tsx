import Flashlight from 'lucide-react-native/icons/flashlight';
import React, {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCANNER_ZOOM_FACTORS} from '../../config/camera';
import {spacing} from '../../config/designTokens';
import {selectScannerCamera} from '../../domain/camera/selectCamera';
import {useCameraSession} from '../hooks/useCameraSession';
import type {CameraSession} from '../hooks/useCameraSession';
import {TargetBrackets} from './viewfinder/TargetBrackets';
import {Viewfinder} from './viewfinder/Viewfinder';
import {ViewfinderButton} from './viewfinder/ViewfinderButton';

export type CameraFrameHandle = Pick<CameraSession, 'takePhoto'>;
export type CameraFrameStatus = 'starting' | 'running' | 'error';

interface CameraFrameProps {
  ref?: Ref<CameraFrameHandle>;
  /** Names the preview for screen readers. */
  label: string;
  /** The card grows beyond it when an error message needs the space. */
  height: number;
  /** Enables the barcode scanner and shows the target brackets. */
  onBarcodesScanned?: (values: string[]) => void;
  isTargetFound?: boolean;
  isPaused?: boolean;
  onStatusChange?: (status: CameraFrameStatus) => void;
}

/** The rear camera for reading text and barcodes. It needs the camera permission. */
export function CameraFrame({
  ref,
  label,
  height,
  onBarcodesScanned,
  isTargetFound = false,
  isPaused,
  onStatusChange,
}: CameraFrameProps): React.JSX.Element {
  const session = useCameraSession(selectScannerCamera, {isPaused});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  const zoomFactor = SCANNER_ZOOM_FACTORS[zoomIndex];
  const status = session.status === 'absent' ? 'error' : session.status;

  useImperativeHandle(ref, () => ({takePhoto: session.takePhoto}));
  const reportStatus = useEffectEvent((newStatus: CameraFrameStatus) =>
    onStatusChange?.(newStatus),
  );
  useEffect(() => reportStatus(status), [status]);

  return (
    <Viewfinder
      session={session}
      label={label}
      photoResolution="reduced"
      isTorchOn={isTorchOn}
      zoomFactor={zoomFactor}
      onBarcodesScanned={onBarcodesScanned}
      onRetry={session.restart}
      style={{minHeight: height}}>
      {onBarcodesScanned && <TargetBrackets isTargetFound={isTargetFound} />}
      <View style={styles.controls}>
        <ViewfinderButton
          label={`Zoom, ${zoomFactor} times`}
          text={`${zoomFactor}×`}
          isHighlighted={zoomIndex > 0}
          onPress={() =>
            setZoomIndex((zoomIndex + 1) % SCANNER_ZOOM_FACTORS.length)
          }
        />
        {session.selection?.device.hasTorch && (
          <ViewfinderButton
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            icon={Flashlight}
            isHighlighted={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

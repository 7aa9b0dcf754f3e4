import {useRef, useState} from 'react';
import type {ComponentProps} from 'react';
import type {ButtonProps} from '../../../shared/components/Button';
import type {
  CameraFrame,
  CameraFrameHandle,
} from '../../../shared/components/CameraFrame';
import type {PageCapture} from './usePageCapture';

interface Shutter {
  frameProps: Pick<
    ComponentProps<typeof CameraFrame>,
    'ref' | 'onStatusChange'
  >;
  buttonProps: Pick<ButtonProps, 'isDisabled' | 'isBusy' | 'onPress'>;
}

/** Connects a `CameraFrame` to the button that passes its photo to `capture`. */
export function useShutter(capture: PageCapture): Shutter {
  const frameRef = useRef<CameraFrameHandle>(null);
  const [isRunning, setIsRunning] = useState(false);
  return {
    frameProps: {
      ref: frameRef,
      onStatusChange: status => setIsRunning(status === 'running'),
    },
    buttonProps: {
      isDisabled: !isRunning,
      isBusy: capture.isAcquiring,
      onPress() {
        if (frameRef.current) {
          capture.readPhoto(frameRef.current.takePhoto);
        }
      },
    },
  };
}

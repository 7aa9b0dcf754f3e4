import {useEffect, useRef, useState} from 'react';
import {
  CAMERA_OPERATION_TIMEOUT_MS,
  CAMERA_START_TIMEOUT_MS,
} from '../../config/camera';
import type {CameraDevice, CameraSelection} from '../../domain/camera/types';
import {applyTimeout} from '../../services/applyTimeout';
import type {Timeout} from '../../services/applyTimeout';
import type {
  CameraErrorReason,
  CameraPhoto,
  CameraViewHandle,
  CameraViewProps,
  FocusPoint,
} from '../../services/device/camera';
import {useServices} from '../providers/ServicesProvider';
import {useIsScreenActive} from './useIsScreenActive';

export type CameraFailure = CameraErrorReason | 'noDevices';

export interface CameraSession {
  /** `absent`: the phone lists cameras, but not the one that was asked for. */
  status: 'starting' | 'running' | 'error' | 'absent';
  failure: CameraFailure | null;
  devices: CameraDevice[];
  selection: CameraSelection | null;
  /** Changes when the view must be remounted. */
  viewKey: number;
  viewProps: Pick<
    CameraViewProps,
    'ref' | 'isActive' | 'onStarted' | 'onError'
  >;
  /** Rejects on a failure or a timeout. The caller deletes the photo. */
  takePhoto(): Promise<CameraPhoto>;
  focus(point: FocusPoint): void;
  restart(): void;
}

interface CameraSessionOptions {
  /** While false, no camera is listed and the status stays `starting`. */
  hasPermission?: boolean;
  isPaused?: boolean;
}

/** Opens the selected camera while the screen is active and `isPaused` is false. */
export function useCameraSession(
  selectCamera: (devices: CameraDevice[]) => CameraSelection | null,
  {hasPermission = true, isPaused = false}: CameraSessionOptions = {},
): CameraSession {
  const {camera, fileSystem} = useServices();
  const isScreenActive = useIsScreenActive();
  const [devices, setDevices] = useState<CameraDevice[]>([]);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const viewRef = useRef<CameraViewHandle>(null);
  const pendingOperationsRef = useRef<Promise<unknown>>(Promise.resolve());

  const selection = selectCamera(devices);
  const isActive =
    selection !== null && isScreenActive && !isPaused && failure === null;
  if (hasStarted && !isActive) {
    setHasStarted(false);
  }
  // Some phones report an error when the system takes the camera from a
  // backgrounded app. Clearing it lets the session start again on return.
  if (selection && failure && !isScreenActive) {
    setFailure(null);
  }

  useEffect(() => {
    if (!hasPermission) {
      return;
    }
    applyTimeout(camera.listDevices(), CAMERA_START_TIMEOUT_MS).then(
      outcome => {
        const listedDevices = 'status' in outcome ? [] : outcome;
        setDevices(listedDevices);
        setFailure(listedDevices.length === 0 ? 'noDevices' : null);
      },
      () => setFailure('noDevices'),
    );
  }, [camera, hasPermission, restartCount]);

  useEffect(() => {
    if (!isActive || hasStarted) {
      return undefined;
    }
    const timer = setTimeout(
      () => setFailure('failed'),
      CAMERA_START_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isActive, hasStarted]);

  function trackOperation<Result>(
    operation: Promise<Result>,
  ): Promise<Result | Timeout> {
    const result = applyTimeout(operation, CAMERA_OPERATION_TIMEOUT_MS);
    pendingOperationsRef.current = Promise.allSettled([
      pendingOperationsRef.current,
      result,
    ]).then(() => undefined);
    return result;
  }

  async function takePhoto(): Promise<CameraPhoto> {
    if (!viewRef.current) {
      throw new Error('takePhoto was called without a mounted camera view');
    }
    const capture = viewRef.current.takePhoto();
    try {
      const photo = await trackOperation(capture);
      if ('status' in photo) {
        throw new Error(`takePhoto exceeded ${CAMERA_OPERATION_TIMEOUT_MS} ms`);
      }
      if (!viewRef.current) {
        throw new Error('The camera view was unmounted during takePhoto');
      }
      return photo;
    } catch (error) {
      // A photo that arrives too late has no caller to delete it.
      void Promise.allSettled([
        capture.then(({uri}) => fileSystem.remove(uri)),
      ]);
      throw error;
    }
  }

  const isAbsent = devices.length > 0 && selection === null;
  const activityStatus = hasStarted ? 'running' : 'starting';
  return {
    status: failure ? 'error' : isAbsent ? 'absent' : activityStatus,
    failure,
    devices,
    selection,
    viewKey: restartCount,
    viewProps: {
      ref: viewRef,
      isActive,
      onStarted: () => setHasStarted(true),
      onError: setFailure,
    },
    takePhoto,
    focus(point) {
      // A later tap cancels the focus, and continuous autofocus resumes.
      if (viewRef.current) {
        void trackOperation(viewRef.current.focus(point));
      }
    },
    restart() {
      void pendingOperationsRef.current.then(() => {
        setFailure(null);
        setRestartCount(count => count + 1);
      });
    },
  };
}

import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {createTaskQueue} from '../../services/createTaskQueue';
import type {
  PermissionGroup,
  PermissionName,
} from '../../services/device/permissions';
import {
  createPermissionFlow,
  type PermissionState,
} from '../../services/permissions/permissionFlow';
import {useServices} from '../providers/ServicesProvider';
import {useInspectionStore} from '../providers/StorageProvider';
import {useIsScreenActive} from './useIsScreenActive';

export interface Permission {
  name: PermissionName;
  group: PermissionGroup;
  state: PermissionState | 'checking';
  /** True for approximate location too. */
  isGranted: boolean;
  /** Shows the system dialog, if the system still allows one. Never rejects. */
  request(): Promise<void>;
  /** Never rejects. */
  openSettings(): Promise<void>;
}

/** The live state of one permission, checked whenever the screen becomes active. */
export function usePermission(name: PermissionName): Permission {
  const {permissions, deviceInfo} = useServices();
  const preferences = useInspectionStore();
  const isScreenActive = useIsScreenActive();
  const [state, setState] = useState<Permission['state']>('checking');
  const flow = useMemo(
    () =>
      createPermissionFlow(name, {
        permissions,
        platform: deviceInfo.platform,
        preferences,
      }),
    [name, permissions, deviceInfo, preferences],
  );

  // Android's dialog backgrounds the app, so a check follows each request. The
  // queue makes that check wait for the request's result.
  const [enqueueTask] = useState(createTaskQueue);
  const enqueueUpdate = useCallback(
    (getState: () => Promise<PermissionState>) =>
      enqueueTask(getState).then(
        // The first result arrives while a step opens, and must not delay its first frame.
        nextState => startTransition(() => setState(nextState)),
        error => {
          console.warn(`Reading the ${name} permission failed`, error);
          // This state offers both the request and Open Settings.
          setState('denied');
        },
      ),
    [enqueueTask, name],
  );

  useEffect(() => {
    if (isScreenActive) {
      void enqueueUpdate(flow.readState);
    }
  }, [enqueueUpdate, flow, isScreenActive]);

  return useMemo(
    () => ({
      name,
      group: permissions.getPermissionGroup(name),
      state,
      isGranted: state === 'granted' || state === 'approximate',
      request: () => enqueueUpdate(flow.request),
      openSettings: () =>
        flow
          .openSettings()
          .catch(error => console.warn('Opening Settings failed', error)),
    }),
    [enqueueUpdate, flow, name, permissions, state],
  );
}

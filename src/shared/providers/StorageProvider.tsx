import React, {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type {ReactNode} from 'react';
import {LAUNCH_CLEANUP_DELAY_MS} from '../../config/storage';
import type {FreeSaveState} from '../../services/inspections/freeSave';
import type {InspectionStore} from '../../services/inspections/inspectionStore';
import {openStorage} from '../../services/inspections/openStorage';
import type {
  AppStorage,
  OpenStorageOutcome,
} from '../../services/inspections/openStorage';
import {LaunchScreen} from '../components/LaunchScreen';
import {StorageFailureScreen} from '../components/StorageFailureScreen';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {useServices} from './ServicesProvider';

const AppStorageContext = createContext<AppStorage | null>(null);

/** Renders `children` once the database is open and migrated. */
export function StorageProvider({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const services = useServices();
  const [outcome, setOutcome] = useState<OpenStorageOutcome | null>(null);

  useEffect(() => {
    if (outcome === null) {
      void openStorage(services).then(setOutcome);
    } else if (outcome.status === 'ready') {
      const timer = setTimeout(
        outcome.storage.removeStaleFiles,
        LAUNCH_CLEANUP_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [outcome, services]);

  if (outcome === null) {
    return <LaunchScreen />;
  }
  if (outcome.status !== 'ready') {
    return (
      <StorageFailureScreen
        failure={outcome.status}
        onRetry={() => setOutcome(null)}
      />
    );
  }
  return (
    <AppStorageContext value={outcome.storage}>{children}</AppStorageContext>
  );
}

export function useAppStorage(): AppStorage {
  return useRequiredContext(AppStorageContext, 'StorageProvider');
}

export function useInspectionStore(): InspectionStore {
  return useAppStorage().store;
}

export function useFreeSave(): FreeSaveState {
  const {freeSave} = useAppStorage();
  return useSyncExternalStore(freeSave.subscribe, freeSave.getState);
}

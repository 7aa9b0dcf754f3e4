import {useNavigation} from '@react-navigation/native';
import React, {
  createContext,
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import type {ReactNode} from 'react';
import type {
  InspectionSession,
  SaveOutcome,
  SessionState,
} from '../../services/inspections/inspectionSession';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {useAppStorage} from './StorageProvider';
import {useSubscription} from './SubscriptionProvider';

export interface ActiveInspection
  extends
    Pick<SessionState, 'record' | 'draft'>,
    Pick<
      InspectionSession,
      'startInspection' | 'resumeDraft' | 'applyActions'
    > {
  /** A blocked save completes by itself when the user becomes premium. */
  saveInspection(): Promise<SaveOutcome>;
  /** True when that deferred save failed, until the next `saveInspection`. */
  hasDeferredSaveFailed: boolean;
}

const ActiveInspectionContext = createContext<ActiveInspection | null>(null);

export function ActiveInspectionProvider({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const {session} = useAppStorage();
  const {isPremium} = useSubscription();
  // Not `useSyncExternalStore`, whose updates are urgent: an answer and the page change
  // that follows it then share one render, and the outgoing page has none.
  const [{record, draft, isSavePending}, setSessionState] = useState(
    session.getState,
  );
  useLayoutEffect(
    () => session.subscribe(() => setSessionState(session.getState())),
    [session],
  );
  const inspectionId = record?.inspection.id;
  const [failedSaveId, setFailedSaveId] = useState<string | null>(null);

  const saveInspection = useCallback(() => {
    setFailedSaveId(null);
    return session.saveInspection(isPremium);
  }, [session, isPremium]);

  useEffect(() => {
    if (isPremium && isSavePending && inspectionId) {
      saveInspection().catch(() => setFailedSaveId(inspectionId));
    }
  }, [isPremium, isSavePending, inspectionId, saveInspection]);

  const activeInspection = useMemo(
    () => ({
      record,
      draft,
      saveInspection,
      hasDeferredSaveFailed: failedSaveId === inspectionId,
      startInspection: session.startInspection,
      resumeDraft: session.resumeDraft,
      applyActions: session.applyActions,
    }),
    [record, draft, saveInspection, failedSaveId, inspectionId, session],
  );

  return (
    <ActiveInspectionContext value={activeInspection}>
      {children}
    </ActiveInspectionContext>
  );
}

/**
 * Wraps each screen. A covered screen receives changes in a background render, so that
 * it does not delay the screen above it.
 */
export function ActiveInspectionScope({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  // React Compiler would cache the result of `isFocused`.
  'use no memo';
  const navigation = useNavigation();
  const current = useActiveInspection();
  const deferred = useDeferredValue(current);
  return (
    <ActiveInspectionContext
      value={navigation.isFocused() ? current : deferred}>
      {children}
    </ActiveInspectionContext>
  );
}

export function useActiveInspection(): ActiveInspection {
  return useRequiredContext(
    ActiveInspectionContext,
    'ActiveInspectionProvider',
  );
}

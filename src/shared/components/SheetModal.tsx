import React, {createContext, useContext, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {RestartGuardContext} from '../hooks/useDoubleTapGuard';

interface SheetDescriptor {
  title?: string;
  /** Called by the Android back button. */
  onClose?: () => void;
}

type SetCurrentSheet = (sheet: SheetDescriptor) => void;

interface SheetModalProps extends Required<SheetDescriptor> {
  children: ReactNode;
}

const SetCurrentSheetContext = createContext<SetCurrentSheet | null>(null);

/** Presents a sheet above the screen, in the enclosing `SheetSequence` if there is one. */
export function SheetModal(props: SheetModalProps): React.JSX.Element {
  const setCurrentSheet = useContext(SetCurrentSheetContext);
  return setCurrentSheet ? (
    <SequenceMember {...props} setCurrentSheet={setCurrentSheet} />
  ) : (
    <NativeModal {...props} />
  );
}

/** Keeps one modal open for sheets that replace each other, so the screen is never uncovered. */
export function SheetSequence({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const [currentSheet, setCurrentSheet] = useState<SheetDescriptor>({});
  return (
    <NativeModal {...currentSheet}>
      <SetCurrentSheetContext value={setCurrentSheet}>
        {children}
      </SetCurrentSheetContext>
    </NativeModal>
  );
}

function SequenceMember({
  title,
  onClose,
  setCurrentSheet,
  children,
}: SheetModalProps & {setCurrentSheet: SetCurrentSheet}): ReactNode {
  const closeSheet = useLatestCallback(onClose);
  useEffect(
    () => setCurrentSheet({title, onClose: closeSheet}),
    [title, closeSheet, setCurrentSheet],
  );
  // A screen reader moves its focus only to a new modal.
  useAnnouncement(title);
  return children;
}

function NativeModal({
  title,
  onClose,
  children,
}: SheetDescriptor & {children: ReactNode}): React.JSX.Element {
  const restartScreenGuard = useContext(RestartGuardContext);
  // Closing uncovers the screen's footer under the finger.
  useEffect(() => restartScreenGuard, [restartScreenGuard]);
  // No native animation: iOS cannot present a picker or a second sheet during one.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={() => onClose?.()}>
      {children}
    </Modal>
  );
}

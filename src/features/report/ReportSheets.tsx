import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import React, {useState} from 'react';
import {
  MAX_NOTES_CHARACTER_COUNT,
  MAX_TITLE_CHARACTER_COUNT,
} from '../../config/inputLimits';
import {PROGRESS_DELAY_MS} from '../../config/interaction';
import {parseNotes, parseTitle} from '../../domain/inspection/textFields';
import type {Inspection} from '../../domain/inspection/types';
import {BottomSheet} from '../../shared/components/BottomSheet';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {SheetSequence} from '../../shared/components/SheetModal';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useInspectionStore} from '../../shared/providers/StorageProvider';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';
import {EditTextSheet} from './EditTextSheet';

export type ReportSheetName = 'menu' | 'rename' | 'notes' | 'delete';

interface ReportSheetsProps {
  inspection: Inspection;
  initialSheet: ReportSheetName;
  onClose: () => void;
  onDeleted: () => void;
}

export function ReportSheets(props: ReportSheetsProps): React.JSX.Element {
  return (
    <SheetSequence>
      <CurrentSheet {...props} />
    </SheetSequence>
  );
}

function CurrentSheet({
  inspection: {id, title, notes},
  initialSheet,
  onClose,
  onDeleted,
}: ReportSheetsProps): React.JSX.Element {
  const store = useInspectionStore();
  const [openSheet, setOpenSheet] = useState(initialSheet);

  switch (openSheet) {
    case 'menu':
      return (
        <BottomSheet isVisible title="This report" onClose={onClose}>
          <RowGroup>
            <ListRow
              icon={Pencil}
              title="Rename"
              onPress={() => setOpenSheet('rename')}
            />
            <ListRow
              icon={Trash}
              tone="fail"
              title="Delete"
              titleColor="fail"
              onPress={() => setOpenSheet('delete')}
            />
          </RowGroup>
        </BottomSheet>
      );
    case 'rename':
      return (
        <EditTextSheet
          title="Rename report"
          fieldLabel="Title"
          initialText={title}
          maxCharacterCount={MAX_TITLE_CHARACTER_COUNT}
          parseText={text => {
            const result = parseTitle(text);
            return result.status === 'valid' ? result.title : result;
          }}
          saveText={text => store.renameInspection(id, text)}
          onClose={onClose}
        />
      );
    case 'notes':
      return (
        <EditTextSheet
          title="Report notes"
          fieldLabel="Notes"
          isMultiline
          initialText={notes}
          maxCharacterCount={MAX_NOTES_CHARACTER_COUNT}
          parseText={text => {
            const result = parseNotes(text);
            return result.status === 'valid' ? result.notes : result;
          }}
          saveText={text => store.updateNotes(id, text)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeleteSheet
          deleteReport={async () => {
            await store.deleteInspection(id);
            onClose();
            onDeleted();
          }}
          onCancel={onClose}
        />
      );
  }
}

function DeleteSheet({
  deleteReport,
  onCancel,
}: {
  deleteReport: () => Promise<void>;
  onCancel: () => void;
}): React.JSX.Element {
  const {isPremium} = useSubscription();
  const {runOperation, isRunning, retry} = useAsyncAction(PROGRESS_DELAY_MS);
  const freeSaveWarning = isPremium
    ? ''
    : ' Deleting it does not give your free save back.';
  return (
    <ConfirmSheet
      isVisible
      title="Delete this report?"
      message={`Its results, images and PDF are removed from this phone for good.${freeSaveWarning}`}
      confirmLabel="Delete report"
      isBusy={isRunning}
      error={retry && 'The report was not deleted. Try again.'}
      onConfirm={() => runOperation(deleteReport)}
      onCancel={onCancel}
    />
  );
}

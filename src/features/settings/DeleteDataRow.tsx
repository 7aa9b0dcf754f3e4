import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import React, {useState} from 'react';
import {ConfirmSheet} from '../../shared/components/ConfirmSheet';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useInspectionStore} from '../../shared/providers/StorageProvider';

export function DeleteDataRow(): React.JSX.Element {
  const {deleteAllData} = useInspectionStore();
  const {runOperation, isRunning, retry} = useAsyncAction();
  const [stage, setStage] = useState<'idle' | 'confirming' | 'deleted'>('idle');
  const isDeleted = stage === 'deleted';
  useAnnouncement(isDeleted ? 'All data deleted' : null);

  function confirmDeletion(): void {
    void runOperation(async () => {
      await deleteAllData();
      setStage('deleted');
    });
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="fail"
        title="Delete all data"
        titleColor="fail"
        caption="Reports, images and PDFs"
        trailing={
          isDeleted ? <Pill label="Deleted" tone="pass" icon={Check} /> : null
        }
        trailingLabel={isDeleted ? 'Deleted' : undefined}
        onPress={() => setStage('confirming')}
      />
      <ConfirmSheet
        isVisible={stage === 'confirming'}
        title="Delete all data?"
        message="Every saved report, unfinished inspection, image and PDF is removed from this phone for good. A subscription carries on, and a used free save does not come back."
        confirmLabel="Delete everything"
        isBusy={isRunning}
        error={retry && 'Some data could not be deleted. Try again.'}
        onConfirm={confirmDeletion}
        onCancel={() => setStage('idle')}
      />
    </>
  );
}

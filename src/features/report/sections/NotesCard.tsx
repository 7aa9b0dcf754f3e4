import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import React from 'react';
import {AppText} from '../../../shared/components/AppText';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {ListRow} from '../../../shared/components/ListRow';
import {RowGroup} from '../../../shared/components/RowGroup';

const MAX_PREVIEW_LINE_COUNT = 8;

interface NotesCardProps {
  notes: string;
  onEdit: () => void;
}

export function NotesCard({notes, onEdit}: NotesCardProps): React.JSX.Element {
  if (notes === '') {
    return (
      <RowGroup>
        <ListRow
          icon={NotebookPen}
          title="Add notes"
          caption="What was agreed, or what came with it"
          onPress={onEdit}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <AppText numberOfLines={MAX_PREVIEW_LINE_COUNT}>{notes}</AppText>
      <Button
        label="Edit notes"
        variant="tinted"
        icon={NotebookPen}
        onPress={onEdit}
      />
    </Card>
  );
}

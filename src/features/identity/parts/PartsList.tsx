import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, {useState} from 'react';
import {isFlaggedPart} from '../../../domain/identity';
import type {Part} from '../../../domain/inspection/types';
import {ListRow} from '../../../shared/components/ListRow';
import {RowGroup} from '../../../shared/components/RowGroup';
import {SourceImage} from '../capture/SourceImage';
import {EditIcon} from '../EditIcon';
import {PART_STATUS_LABELS, replacePart} from './partsForm';
import type {PartsForm} from './partsForm';
import {PartSheet} from './PartSheet';

interface PartsListProps {
  form: PartsForm;
  onChange: (form: PartsForm) => void;
}

export function PartsList({form, onChange}: PartsListProps): React.JSX.Element {
  const [editor, setEditor] = useState<{part: Part | null} | null>(null);
  return (
    <>
      <RowGroup>
        {form.parts.map(part => (
          <ListRow
            key={part.name}
            icon={isFlaggedPart(part) ? TriangleAlert : BadgeCheck}
            tone={isFlaggedPart(part) ? 'warn' : 'pass'}
            title={part.name}
            caption={PART_STATUS_LABELS[part.status]}
            trailing={<EditIcon />}
            trailingLabel="Edit"
            onPress={() => setEditor({part})}
          />
        ))}
        {form.sourceImagePath && (
          <SourceImage
            key={form.sourceImagePath}
            imagePath={form.sourceImagePath}
          />
        )}
        <ListRow
          icon={Plus}
          title="Add a listed part"
          onPress={() => setEditor({part: null})}
        />
      </RowGroup>
      {editor && (
        <PartSheet
          part={editor.part}
          onSave={part => {
            onChange(replacePart(form, editor.part, part));
            setEditor(null);
          }}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}

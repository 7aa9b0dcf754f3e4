import React from 'react';
import type {ChecklistKey} from '../../domain/inspection/types';
import type {ReportChecklistItem} from '../../domain/report';
import {CHECKLIST_ICONS} from '../theme/checklistIcons';
import {RESULT_APPEARANCE} from '../theme/resultAppearance';
import {ListRow} from './ListRow';
import {ResultPill} from './ResultPill';
import {RowGroup} from './RowGroup';

interface ChecklistRowsProps {
  items: readonly ReportChecklistItem[];
  /** Omit for a read-only list. */
  onOpenItem?: (key: ChecklistKey) => void;
}

export function ChecklistRows({
  items,
  onOpenItem,
}: ChecklistRowsProps): React.JSX.Element {
  return (
    <RowGroup>
      {items.map(({key, title, caption, result, resultLabel}) => (
        <ListRow
          key={key}
          icon={CHECKLIST_ICONS[key]}
          tone={
            result === 'pending' && onOpenItem
              ? 'accent'
              : RESULT_APPEARANCE[result].tone
          }
          title={title}
          caption={caption}
          trailing={<ResultPill result={result} label={resultLabel} />}
          trailingLabel={resultLabel}
          onPress={onOpenItem && (() => onOpenItem(key))}
        />
      ))}
    </RowGroup>
  );
}

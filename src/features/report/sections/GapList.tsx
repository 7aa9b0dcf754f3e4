import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import React, {useState} from 'react';
import type {Tone} from '../../../config/designTokens';
import {formatCount} from '../../../domain/format/formatText';
import type {CheckKey} from '../../../domain/inspection/types';
import type {ReportGap} from '../../../domain/report';
import {ListRow} from '../../../shared/components/ListRow';
import {RowGroup} from '../../../shared/components/RowGroup';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {getCheckIcon} from '../../../shared/theme/checkIcons';

const MAX_UNCOLLAPSED_ROW_COUNT = 5;

interface GapListProps {
  label: string;
  gaps: readonly ReportGap[];
  tone: Tone;
  /** The number of rows that stay visible while a long list is collapsed. */
  collapsedRowCount: number;
  /** Omit for a read-only list. */
  onOpenCheck?: (key: CheckKey) => void;
}

export function GapList({
  label,
  gaps,
  tone,
  collapsedRowCount,
  onOpenCheck,
}: GapListProps): React.JSX.Element | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (gaps.length === 0) {
    return null;
  }
  const isCollapsed = !isExpanded && gaps.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const visibleGaps = isCollapsed ? gaps.slice(0, collapsedRowCount) : gaps;
  const hiddenCount = gaps.length - visibleGaps.length;
  const noun = visibleGaps.length > 0 ? 'more check' : 'check';
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup>
        {visibleGaps.map(({key, title, caption}) => (
          <ListRow
            key={title}
            icon={getCheckIcon(key)}
            tone={tone}
            title={title}
            caption={caption}
            onPress={onOpenCheck && (() => onOpenCheck(key))}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            icon={CircleDashed}
            tone="neutral"
            title={`${formatCount(hiddenCount, noun)} not run`}
            caption="Show which"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

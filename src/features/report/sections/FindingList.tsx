import type {LucideIcon} from 'lucide-react-native';
import React, {Fragment} from 'react';
import {isChecklistKey} from '../../../domain/checklist/checklistItems';
import {RESULT_LABELS} from '../../../domain/inspection/results';
import type {ReportFinding} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {ListRow} from '../../../shared/components/ListRow';
import {ResultPill} from '../../../shared/components/ResultPill';
import {RowGroup} from '../../../shared/components/RowGroup';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {getCheckIcon} from '../../../shared/theme/checkIcons';
import {CHECKLIST_ICONS} from '../../../shared/theme/checklistIcons';

interface FindingListProps {
  findings: readonly ReportFinding[];
  /** Omit for a read-only list. */
  onOpenFinding?: (key: ReportFinding['key']) => void;
}

export function FindingList({
  findings,
  onOpenFinding,
}: FindingListProps): React.JSX.Element {
  const criticalFindings = findings.filter(
    ({severity}) => severity === 'critical',
  );
  const groups = [
    {
      label: criticalFindings.length > 1 ? 'Deal-breakers' : 'Deal-breaker',
      rows: criticalFindings,
    },
    {
      label: 'Needs attention',
      rows: findings.filter(({severity}) => severity !== 'critical'),
    },
  ].filter(group => group.rows.length > 0);

  return (
    <>
      {groups.map(({label, rows}) => (
        <Fragment key={label}>
          <SectionLabel>{label}</SectionLabel>
          <RowGroup>
            {rows.map(({id, key, title, caption, result, discountPct}) => (
              <ListRow
                key={id}
                icon={getFindingIcon(key)}
                tone={result}
                title={title}
                caption={caption}
                trailing={
                  discountPct > 0 ? (
                    <AppText variant="bodyStrong">−{discountPct}%</AppText>
                  ) : (
                    <ResultPill result={result} />
                  )
                }
                trailingLabel={
                  discountPct > 0
                    ? `${discountPct}% off`
                    : RESULT_LABELS[result]
                }
                onPress={onOpenFinding && (() => onOpenFinding(key))}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

function getFindingIcon(key: ReportFinding['key']): LucideIcon {
  return isChecklistKey(key) ? CHECKLIST_ICONS[key] : getCheckIcon(key);
}

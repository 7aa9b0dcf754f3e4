import React from 'react';
import {listRecordedChecklistItems} from '../../domain/report';
import type {ReportModel} from '../../domain/report';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {ChecklistRows} from '../../shared/components/ChecklistRows';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {CheckBreakdown} from './sections/CheckBreakdown';
import {DetailList} from './sections/DetailList';
import {EvidenceImage} from './sections/EvidenceImage';
import {NotesCard} from './sections/NotesCard';
import {ResultTallies} from './sections/ResultTallies';
import {VerdictSummary} from './sections/VerdictSummary';

interface ReportContentProps {
  model: ReportModel;
  onEditNotes: () => void;
}

/** The scrolling part of a saved report. */
export function ReportContent({
  model,
  onEditNotes,
}: ReportContentProps): React.JSX.Element {
  const checklistItems = listRecordedChecklistItems(model.checklist);
  return (
    <VerdictSummary model={model}>
      <SectionLabel>Phone</SectionLabel>
      <DetailList details={model.details} />
      <SectionLabel>Notes</SectionLabel>
      <NotesCard notes={model.notes} onEdit={onEditNotes} />
      <SectionLabel>{`All ${model.checks.length} checks`}</SectionLabel>
      <Card>
        <ResultTallies model={model} />
      </Card>
      {/* Most of the report's views are here, well below the first cards. */}
      <DeferredContent>
        <CheckBreakdown model={model} />
        {model.images.length > 0 && (
          <>
            <SectionLabel>Images</SectionLabel>
            {model.images.map(image => (
              <EvidenceImage key={image.path} image={image} />
            ))}
          </>
        )}
        {checklistItems.length > 0 && (
          <>
            <SectionLabel>{model.checklist.title}</SectionLabel>
            <ChecklistRows items={checklistItems} />
          </>
        )}
        <AppText variant="caption" color="secondaryText">
          {model.limitations}
        </AppText>
      </DeferredContent>
    </VerdictSummary>
  );
}

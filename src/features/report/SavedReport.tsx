import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import React, {useDeferredValue, useState} from 'react';
import type {InspectionRecord} from '../../domain/inspection/types';
import {listRecordedChecklistItems} from '../../domain/report';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {ChecklistRows} from '../../shared/components/ChecklistRows';
import {ExportErrorNotice} from '../../shared/components/ExportErrorNotice';
import {IconButton} from '../../shared/components/IconButton';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {WrappingRow} from '../../shared/components/WrappingRow';
import {useReportExport} from '../../shared/hooks/useReportExport';
import {ReportSheets} from './ReportSheets';
import type {ReportSheetName} from './ReportSheets';
import {CheckBreakdown} from './sections/CheckBreakdown';
import {DetailList} from './sections/DetailList';
import {EvidenceImage} from './sections/EvidenceImage';
import {NotesCard} from './sections/NotesCard';
import {ResultTallies} from './sections/ResultTallies';
import {VerdictSummary} from './sections/VerdictSummary';
import {getReportSubtitle, useReportModel} from './useReportModel';

type ExportMethod = 'exportReport' | 'shareReport';

interface SavedReportProps {
  record: InspectionRecord;
  onClose: () => void;
}

export function SavedReport({
  record,
  onClose,
}: SavedReportProps): React.JSX.Element {
  const model = useReportModel(record);
  const checklistItems = listRecordedChecklistItems(model.checklist);
  const reportExport = useReportExport();
  const [lastMethod, setLastMethod] = useState<ExportMethod>('exportReport');
  const [openSheet, setOpenSheet] = useState<ReportSheetName | null>(null);
  const busyMethod = reportExport.status === 'exporting' ? lastMethod : null;
  // The 21 checks are most of the screen's views, and start well below its edge.
  const isAfterFirstFrame = useDeferredValue(true, false);

  function startExport(method: ExportMethod): void {
    setLastMethod(busyMethod ?? method);
    void reportExport[method](record);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={model.title}
          subtitle={getReportSubtitle(model)}
          onLeadingPress={onClose}
          trailing={
            <IconButton
              icon={Ellipsis}
              label="Rename or delete"
              onPress={() => setOpenSheet('menu')}
            />
          }
        />
      }
      footer={
        <>
          <ExportErrorNotice
            error={reportExport.error}
            onRetry={() => startExport(lastMethod)}
          />
          <WrappingRow>
            <Button
              label="Export PDF"
              variant="outline"
              icon={FileDown}
              isBusy={busyMethod === 'exportReport'}
              onPress={() => startExport('exportReport')}
            />
            <Button
              label="Share"
              icon={Share}
              isBusy={busyMethod === 'shareReport'}
              onPress={() => startExport('shareReport')}
            />
          </WrappingRow>
        </>
      }>
      <VerdictSummary model={model} />
      <SectionLabel>Phone</SectionLabel>
      <DetailList details={model.details} />
      <SectionLabel>Notes</SectionLabel>
      <NotesCard notes={model.notes} onEdit={() => setOpenSheet('notes')} />
      <SectionLabel>{`All ${model.checks.length} checks`}</SectionLabel>
      <Card>
        <ResultTallies model={model} />
      </Card>
      {isAfterFirstFrame && <CheckBreakdown model={model} />}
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
      <ReportSheets
        inspection={record.inspection}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
        onDeleted={onClose}
      />
    </Screen>
  );
}

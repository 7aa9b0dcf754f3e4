import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import type {InspectionRecord} from '../../domain/inspection/types';
import {Button} from '../../shared/components/Button';
import {ExportErrorNotice} from '../../shared/components/ExportErrorNotice';
import {IconButton} from '../../shared/components/IconButton';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {WrappingRow} from '../../shared/components/WrappingRow';
import {useReportExport} from '../../shared/hooks/useReportExport';
import {ReportContent} from './ReportContent';
import {ReportSheets} from './ReportSheets';
import type {ReportSheetName} from './ReportSheets';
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
  const reportExport = useReportExport();
  const [lastMethod, setLastMethod] = useState<ExportMethod>('exportReport');
  const [openSheet, setOpenSheet] = useState<ReportSheetName | null>(null);
  const busyMethod = reportExport.status === 'exporting' ? lastMethod : null;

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
        <View style={styles.footer}>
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
        </View>
      }>
      <ReportContent model={model} onEditNotes={() => setOpenSheet('notes')} />
      {openSheet && (
        <ReportSheets
          inspection={record.inspection}
          initialSheet={openSheet}
          onClose={() => setOpenSheet(null)}
          onDeleted={onClose}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({footer: {gap: spacing.md}});

import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../config/designTokens';
import {getOpenCriticalItems} from '../../domain/checklist/checklistItems';
import type {InspectionRecord} from '../../domain/inspection/types';
import type {ReportModel} from '../../domain/report';
import {Button} from '../../shared/components/Button';
import {Pill} from '../../shared/components/Pill';
import {WrappingRow} from '../../shared/components/WrappingRow';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';

const SAVED_MESSAGE = 'Report saved';

/** At font scale 1. In a narrower window, the two buttons share a row only without their icons. */
const MIN_ICON_WINDOW_WIDTH = 350;

interface VerdictFooterProps {
  record: InspectionRecord;
  model: ReportModel;
  isSaving: boolean;
  isExporting: boolean;
  onSave: () => Promise<void>;
  onExport: () => void;
  onDone: () => void;
}

export function VerdictFooter({
  record,
  model,
  isSaving,
  isExporting,
  onSave,
  onExport,
  onDone,
}: VerdictFooterProps): React.JSX.Element {
  const isSaved = record.inspection.status === 'saved';
  const {title, answeredCount, answerableCount} = model.checklist;
  const isPurchaseRuledOut =
    model.mode === 'buying' && model.verdict.key === 'red';
  const hasChecklistReminder =
    !isSaved && !isPurchaseRuledOut && getOpenCriticalItems(record).length > 0;
  const {width, fontScale} = useWindowDimensions();
  const hasIcons = width >= MIN_ICON_WINDOW_WIDTH * fontScale;
  useAnnouncement(isSaved ? SAVED_MESSAGE : null);
  return (
    <>
      {isSaved && (
        <Pill
          tone="pass"
          icon={Check}
          label={SAVED_MESSAGE}
          style={styles.status}
        />
      )}
      {hasChecklistReminder && (
        <Pill
          tone="neutral"
          icon={ShieldCheck}
          label={`${title}: ${answerableCount - answeredCount} to do`}
          style={styles.status}
        />
      )}
      <WrappingRow>
        <Button
          label="Export PDF"
          variant="outline"
          icon={hasIcons ? FileDown : undefined}
          isBusy={isExporting}
          onPress={onExport}
        />
        {isSaved ? (
          <Button key="done" label="Done" onPress={onDone} />
        ) : (
          <Button
            key="save"
            label="Save report"
            icon={hasIcons ? Bookmark : undefined}
            isBusy={isSaving}
            onPress={onSave}
          />
        )}
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  status: {alignSelf: 'center', marginBottom: spacing.xs},
});

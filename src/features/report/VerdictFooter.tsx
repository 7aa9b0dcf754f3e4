import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import React from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../config/designTokens';
import {getOpenCriticalItems} from '../../domain/checklist/checklistItems';
import {formatList} from '../../domain/format/formatText';
import type {
  ChecklistKey,
  InspectionRecord,
} from '../../domain/inspection/types';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Pill} from '../../shared/components/Pill';
import {WrappingRow} from '../../shared/components/WrappingRow';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';

const SAVED_MESSAGE = 'Report saved';

/** At font scale 1. In a narrower window, the two buttons share a row only without their icons. */
const MIN_ICON_WINDOW_WIDTH = 350;

const SHORT_TITLES: Partial<Record<ChecklistKey, string>> = {
  listingMatch: 'model',
  deviceManagement: 'company lock',
  imeiBlacklist: 'blacklist',
  eraseAndActivate: 'erase',
};

interface VerdictFooterProps {
  record: InspectionRecord;
  isSaving: boolean;
  isExporting: boolean;
  onSave: () => Promise<void>;
  onExport: () => void;
  onDone: () => void;
}

export function VerdictFooter({
  record,
  isSaving,
  isExporting,
  onSave,
  onExport,
  onDone,
}: VerdictFooterProps): React.JSX.Element {
  const isSaved = record.inspection.status === 'saved';
  const openTitles = getOpenCriticalItems(record).map(
    item => SHORT_TITLES[item.key] ?? item.title,
  );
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
      {!isSaved && openTitles.length > 0 && (
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          style={styles.status}>
          Still to check before saving: {formatList(openTitles)}
        </AppText>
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

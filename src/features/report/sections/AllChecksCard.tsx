import React, {useState} from 'react';
import type {CheckKey} from '../../../domain/inspection/types';
import type {ReportModel} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {BottomSheet} from '../../../shared/components/BottomSheet';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {CheckBreakdown} from './CheckBreakdown';
import {LinkCard} from './LinkCard';
import {ResultTallies} from './ResultTallies';

interface AllChecksCardProps {
  model: ReportModel;
  /** Omit for a read-only breakdown. */
  onOpenCheck?: (key: CheckKey) => void;
}

/** The result tallies, which open the breakdown in a sheet. */
export function AllChecksCard({
  model,
  onOpenCheck,
}: AllChecksCardProps): React.JSX.Element {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = `All ${model.checks.length} checks`;

  function closeSheetAndOpenCheck(key: CheckKey): void {
    setIsSheetVisible(false);
    onOpenCheck?.(key);
  }

  return (
    <>
      <LinkCard
        title={title}
        summary={model.tallies.map(tally => tally.label).join(', ')}
        onPress={() => setIsSheetVisible(true)}>
        <ResultTallies model={model} />
      </LinkCard>
      <BottomSheet
        isVisible={isSheetVisible}
        isFullHeight
        title={title}
        onClose={() => setIsSheetVisible(false)}>
        {onOpenCheck && (
          <AppText color="secondaryText">Tap a check to do it again.</AppText>
        )}
        <DeferredContent>
          <CheckBreakdown
            model={model}
            onOpenCheck={onOpenCheck && closeSheetAndOpenCheck}
          />
        </DeferredContent>
      </BottomSheet>
    </>
  );
}

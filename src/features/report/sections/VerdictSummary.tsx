import React from 'react';
import type {ReactNode} from 'react';
import type {ReportFinding, ReportModel} from '../../../domain/report';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {Entrance} from '../../../shared/components/Entrance';
import {VerdictCard} from '../../../shared/components/VerdictCard';
import {ExplanationCard} from './ExplanationCard';
import {FindingList} from './FindingList';
import {GapList} from './GapList';
import {NegotiationCard} from './NegotiationCard';
import {OfferCard} from './OfferCard';

interface VerdictSummaryProps {
  model: ReportModel;
  /** Shown after the findings, or directly after a green verdict. */
  nextSteps?: ReactNode;
  /** Shown last. */
  children: ReactNode;
  /** Omit for a read-only summary. */
  onOpenCheck?: (key: ReportFinding['key']) => void;
}

/** The verdict and its reasons, as the Verdict and Report screens both show them. */
export function VerdictSummary({
  model,
  nextSteps,
  onOpenCheck,
  children,
}: VerdictSummaryProps): React.JSX.Element {
  const {verdict, offer, nextChecks, negotiationLines} = model;
  const isListedAsNext = ({key}: Pick<ReportFinding, 'key'>): boolean =>
    nextChecks.some(check => check.key === key);
  const isGreen = verdict.key === 'green';
  const findings =
    verdict.key === 'incomplete'
      ? model.findings.filter(finding => !isListedAsNext(finding))
      : model.findings;
  const explanation = <ExplanationCard paragraphs={verdict.explanation} />;

  return (
    <>
      <Entrance isOpaque>
        <VerdictCard verdict={verdict} />
      </Entrance>
      <DeferredContent>
        {isGreen && nextSteps}
        {!offer && explanation}
        <GapList
          label={offer ? 'Check first' : 'What to check'}
          gaps={nextChecks}
          tone="accent"
          collapsedRowCount={4}
          onOpenCheck={onOpenCheck}
        />
        {offer && <OfferCard offer={offer} askingPrice={model.askingPrice} />}
        <FindingList findings={findings} onOpenFinding={onOpenCheck} />
        {!isGreen && nextSteps}
        {negotiationLines.length > 0 && (
          <NegotiationCard lines={negotiationLines} />
        )}
        {offer && explanation}
        <GapList
          label="Not verified"
          gaps={model.notVerified.filter(gap => !isListedAsNext(gap))}
          tone="neutral"
          collapsedRowCount={0}
          onOpenCheck={onOpenCheck}
        />
        {children}
      </DeferredContent>
    </>
  );
}

import React, {useEffect} from 'react';
import {getCheck} from '../../domain/inspection/checks';
import {VERDICT_CAPTIONS} from '../../domain/verdict';
import {Button} from '../../shared/components/Button';
import {CheckScaffold} from '../../shared/components/CheckScaffold';
import {DeferredContent} from '../../shared/components/DeferredContent';
import {Entrance} from '../../shared/components/Entrance';
import {InstructionList} from '../../shared/components/InstructionList';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {VerdictCard} from '../../shared/components/VerdictCard';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import type {CheckFlow} from '../../shared/hooks/useCheckFlow';
import {useServices} from '../../shared/providers/ServicesProvider';
import {TextActions} from './TextActions';

const TITLE = 'Walk away now';

const ADVICE = {
  buying: [
    '**Don’t pay**, not even a deposit. No discount makes up for this.',
    'Don’t accept a promise to **sort it out later**.',
    'Hand the phone back and **leave politely**.',
  ],
  own: [
    '**Fix this first**, before you sell the phone or trade it in.',
    'Take your **proof of purchase** to the maker or the shop that sold it.',
  ],
};

interface WalkAwayPageProps {
  flow: CheckFlow;
  consequence: string;
  onChangeAnswer: () => void;
}

/** Shown as soon as a critical identity check is stored as `fail`. */
export function WalkAwayPage({
  flow,
  consequence,
  onChangeAnswer,
}: WalkAwayPageProps): React.JSX.Element {
  return (
    <CheckScaffold
      flow={flow}
      onBack={onChangeAnswer}
      footer={<WalkAwayActions flow={flow} onChangeAnswer={onChangeAnswer} />}>
      <WalkAwayContent flow={flow} consequence={consequence} />
    </CheckScaffold>
  );
}

export function WalkAwayActions({
  flow,
  onChangeAnswer,
}: Omit<WalkAwayPageProps, 'consequence'>): React.JSX.Element {
  return (
    <>
      <Button label="See verdict" onPress={flow.finishInspection} />
      <TextActions
        actions={[
          {label: 'Change my answer', onPress: onChangeAnswer},
          {label: 'Keep testing', onPress: flow.continueToNextCheck},
        ]}
      />
    </>
  );
}

export function WalkAwayContent({
  flow,
  consequence,
}: Omit<WalkAwayPageProps, 'onChangeAnswer'>): React.JSX.Element {
  const {haptics} = useServices();
  const {mode} = flow.record.inspection;
  useEffect(() => haptics.playFeedback(), [haptics]);
  useAnnouncement(`${TITLE}. ${consequence}`);
  return (
    <>
      <Entrance isOpaque>
        <VerdictCard
          verdict={{
            key: 'red',
            caption:
              mode === 'own'
                ? VERDICT_CAPTIONS.own
                : `${getCheck(flow.checkKey).title} failed`,
            label: TITLE,
            alert: null,
            headline: consequence,
          }}
        />
      </Entrance>
      <DeferredContent>
        <SectionLabel>What to do</SectionLabel>
        <InstructionList instructions={ADVICE[mode]} />
      </DeferredContent>
    </>
  );
}

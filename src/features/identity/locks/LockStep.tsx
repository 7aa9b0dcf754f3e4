import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import React, {useState} from 'react';
import {createLockAnswer} from '../../../domain/identity';
import type {LockKind, LockResult} from '../../../domain/identity';
import {getCheck} from '../../../domain/inspection/checks';
import {Button} from '../../../shared/components/Button';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {EarlierAnswer} from '../../../shared/components/EarlierAnswer';
import {Heading} from '../../../shared/components/Heading';
import {InstructionList} from '../../../shared/components/InstructionList';
import {Notice} from '../../../shared/components/Notice';
import {Pill} from '../../../shared/components/Pill';
import {SettingsPath} from '../../../shared/components/SettingsPath';
import {WrappingRow} from '../../../shared/components/WrappingRow';
import {ExampleComparison} from '../illustrations/ExampleComparison';
import {TextActions} from '../TextActions';
import {useIdentityFlow} from '../useIdentityFlow';
import {WalkAwayActions, WalkAwayContent} from '../WalkAwayPage';
import {getLockGuide} from './getLockGuide';

/** U+2011 is a non-breaking hyphen. */
const CRITICAL_LABEL = 'Deal\u2011breaker';

export function LockStep({kind}: {kind: LockKind}): React.JSX.Element {
  const flow = useIdentityFlow(kind);
  const [isWalkAwayShown, setIsWalkAwayShown] = useState(false);
  const {inspection} = flow.record;
  const guide = getLockGuide(kind, inspection);
  const {title} = getCheck(kind);

  function answerLock(result: LockResult): Promise<void> {
    return flow.answerCheck(createLockAnswer(kind, result), () =>
      setIsWalkAwayShown(true),
    );
  }

  function showQuestion(): void {
    setIsWalkAwayShown(false);
  }

  if (isWalkAwayShown) {
    // The same root element as the question, so that the header stays mounted.
    return (
      <CheckScaffold
        flow={flow}
        contentKey="walkAway"
        onBack={showQuestion}
        footer={<WalkAwayActions flow={flow} onChangeAnswer={showQuestion} />}>
        <WalkAwayContent flow={flow} consequence={guide.consequence} />
      </CheckScaffold>
    );
  }
  return (
    <CheckScaffold
      flow={flow}
      footer={
        <>
          <WrappingRow>
            <Button
              label="Yes"
              icon={Check}
              variant="tinted"
              tone="pass"
              onPress={() => answerLock('pass')}
            />
            <Button
              label="No"
              icon={X}
              variant="tinted"
              tone="fail"
              onPress={() => answerLock('fail')}
            />
            <Button
              label="Unsure"
              variant="outline"
              onPress={() => answerLock('warn')}
            />
          </WrappingRow>
          <TextActions actions={[flow.skipAction]} />
        </>
      }>
      <EarlierAnswer result={flow.storedCheck.result} />
      <Pill
        icon={Lock}
        tone={flow.isCritical ? 'fail' : 'neutral'}
        label={flow.isCritical ? `${title} · ${CRITICAL_LABEL}` : title}
      />
      <Heading title={guide.question} />
      <DeferredContent>
        <SettingsPath segments={guide.settingsPath} />
        <ExampleComparison
          motifName={kind}
          phoneFamily={inspection.phoneFamily}
          examples={[
            {screen: guide.passExample, result: 'pass'},
            {screen: guide.failExample, result: 'fail'},
          ]}
        />
        <InstructionList instructions={guide.instructions} />
        {guide.note ? <Notice message={guide.note} /> : null}
      </DeferredContent>
    </CheckScaffold>
  );
}

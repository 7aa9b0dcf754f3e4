import ImageOff from 'lucide-react-native/icons/image-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Timer from 'lucide-react-native/icons/timer';
import React from 'react';
import {Button} from '../../../shared/components/Button';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {InstructionList} from '../../../shared/components/InstructionList';
import {StatusView} from '../../../shared/components/StatusView';
import type {CheckFlow} from '../../../shared/hooks/useCheckFlow';
import {MANUAL_ENTRY_LABEL, PhotoPage} from './PhotoPage';
import type {CaptureSubject} from './PhotoPage';
import type {PageCapture} from './usePageCapture';

interface CapturePageProps {
  flow: CheckFlow;
  capture: PageCapture;
  subject: CaptureSubject;
}

const RETAKE_TIPS = {
  camera: [
    '**Fill the frame** and hold still.',
    'Tilt a little to **avoid glare**.',
  ],
  library: [
    'Use the **original screenshot**, not a cropped or forwarded copy.',
  ],
};

/** Replaces a step's form while `capture.status` is not `idle`, so no result can be confirmed. */
export function CapturePage(props: CapturePageProps): React.JSX.Element {
  const {flow, capture, subject} = props;
  const {status, origin, cancelCapture} = capture;
  if (status === 'aiming') {
    return <PhotoPage {...props} />;
  }
  return (
    <CheckScaffold
      flow={flow}
      onBack={cancelCapture}
      footer={
        status === 'reading' ? (
          <Button label="Cancel" variant="outline" onPress={cancelCapture} />
        ) : (
          <>
            {status === 'timeout' ? (
              <Button label="Retry" onPress={capture.retryRecognition} />
            ) : (
              <Button
                label="Retake"
                onPress={() => capture.startCapture(origin)}
              />
            )}
            <Button
              label={MANUAL_ENTRY_LABEL}
              variant="text"
              onPress={cancelCapture}
            />
          </>
        )
      }>
      {status === 'reading' && (
        <StatusView
          isLoading
          title="Reading the image"
          message="This happens on the phone. Nothing is uploaded."
        />
      )}
      {status === 'timeout' && (
        <StatusView
          icon={Timer}
          tone="warn"
          title="Reading took too long"
          message="The image is still here, so you can try it again."
        />
      )}
      {status === 'acquisitionFailed' && (
        <StatusView
          icon={ImageOff}
          tone="warn"
          title={
            origin === 'camera'
              ? 'The photo wasn’t taken'
              : 'That image wouldn’t open'
          }
          message="Nothing was recorded. Try once more."
        />
      )}
      {status === 'unreadable' && (
        <>
          <StatusView
            icon={ScanText}
            tone="warn"
            title="We couldn’t read this"
            message="That’s no fault of the phone, and nothing was recorded."
          />
          <InstructionList
            instructions={[subject.instruction, ...RETAKE_TIPS[origin]]}
          />
        </>
      )}
    </CheckScaffold>
  );
}

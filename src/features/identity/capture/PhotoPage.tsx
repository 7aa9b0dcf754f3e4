import Camera from 'lucide-react-native/icons/camera';
import React from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../../shared/components/Button';
import {CameraFrame} from '../../../shared/components/CameraFrame';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {Heading} from '../../../shared/components/Heading';
import {PermissionPrompt} from '../../../shared/components/PermissionPrompt';
import type {CheckFlow} from '../../../shared/hooks/useCheckFlow';
import {usePermission} from '../../../shared/hooks/usePermission';
import type {PageCapture} from './usePageCapture';
import {useShutter} from './useShutter';

export const MANUAL_ENTRY_LABEL = 'Enter it by hand';

const VIEWFINDER_HEIGHT_RATIO = 0.45;

export interface CaptureSubject {
  title: string;
  /** What the image must show. May contain `**bold**` spans. */
  instruction: string;
}

interface PhotoPageProps {
  flow: CheckFlow;
  capture: PageCapture;
  subject: CaptureSubject;
}

export function PhotoPage({
  flow,
  capture,
  subject,
}: PhotoPageProps): React.JSX.Element {
  const permission = usePermission('camera');
  const {height} = useWindowDimensions();
  const {frameProps, buttonProps} = useShutter(capture);
  return (
    <CheckScaffold
      flow={flow}
      onBack={capture.cancelCapture}
      footer={
        <>
          {permission.isGranted && (
            <Button label="Take photo" icon={Camera} {...buttonProps} />
          )}
          <Button
            label={MANUAL_ENTRY_LABEL}
            variant="text"
            onPress={capture.cancelCapture}
          />
        </>
      }>
      <Heading title={subject.title} description={subject.instruction} />
      <DeferredContent>
        {permission.isGranted ? (
          <CameraFrame
            label="Camera"
            height={height * VIEWFINDER_HEIGHT_RATIO}
            {...frameProps}
          />
        ) : (
          <PermissionPrompt
            permission={permission}
            reason="The camera reads the text for you, so you don’t have to type."
          />
        )}
      </DeferredContent>
    </CheckScaffold>
  );
}

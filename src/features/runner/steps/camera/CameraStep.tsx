import React from 'react';
import type {Lens} from '../../../../domain/camera/types';
import {CameraPermissionGate} from './CameraPermissionGate';
import {LENS_CONTENT} from './lensContent';
import {LensTest} from './LensTest';

function CameraStep({lens}: {lens: Lens}): React.JSX.Element {
  return (
    <CameraPermissionGate
      title={LENS_CONTENT[lens].title}
      reason="The test shows each lens and takes one photo, which is then deleted.">
      {hasPermission => <LensTest lens={lens} hasPermission={hasPermission} />}
    </CameraPermissionGate>
  );
}

export function FrontCameraStep(): React.JSX.Element {
  return <CameraStep lens="front" />;
}

export function WideCameraStep(): React.JSX.Element {
  return <CameraStep lens="wide" />;
}

export function UltrawideCameraStep(): React.JSX.Element {
  return <CameraStep lens="ultrawide" />;
}

export function TelephotoCameraStep(): React.JSX.Element {
  return <CameraStep lens="telephoto" />;
}

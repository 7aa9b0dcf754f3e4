import React from 'react';
import type {InspectionTarget} from '../../../domain/inspection/types';
import {Button} from '../../../shared/components/Button';
import {WrappingRow} from '../../../shared/components/WrappingRow';
import {ORIGIN_CHOICES} from './imageOrigins';
import type {PageCapture} from './usePageCapture';

interface CaptureButtonsProps {
  capture: PageCapture;
  target: InspectionTarget;
}

export function CaptureButtons({
  capture,
  target,
}: CaptureButtonsProps): React.JSX.Element {
  return (
    <WrappingRow>
      {ORIGIN_CHOICES[target].map(({origin, ...buttonProps}) => (
        <Button
          key={origin}
          {...buttonProps}
          variant="outline"
          onPress={() => capture.startCapture(origin)}
        />
      ))}
    </WrappingRow>
  );
}

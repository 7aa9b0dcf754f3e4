import ScanText from 'lucide-react-native/icons/scan-text';
import React, {useEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import {createImeiBarcodeTracker} from '../../../domain/identity';
import {Button} from '../../../shared/components/Button';
import {CameraFrame} from '../../../shared/components/CameraFrame';
import {PermissionPrompt} from '../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../shared/hooks/usePermission';
import {useServices} from '../../../shared/providers/ServicesProvider';
import type {PageCapture} from '../capture/usePageCapture';
import {useShutter} from '../capture/useShutter';

const MAX_VIEWFINDER_HEIGHT = 200;
/** Keeps the scanned number in view on a small phone. */
const VIEWFINDER_HEIGHT_RATIO = 0.25;

interface ImeiScannerProps {
  /** Receives the photo of digits that have no barcode. */
  capture: PageCapture;
  hasImei: boolean;
  onImeisScanned: (imeis: string[]) => void;
}

export function ImeiScanner({
  capture,
  hasImei,
  onImeisScanned,
}: ImeiScannerProps): React.JSX.Element {
  const {haptics} = useServices();
  const permission = usePermission('camera');
  const {frameProps, buttonProps} = useShutter(capture);
  const {height} = useWindowDimensions();
  const trackerRef = useRef(createImeiBarcodeTracker());
  // Clearing the fields discards the accepted IMEIs, so that another box can be scanned.
  useEffect(() => {
    if (!hasImei) {
      trackerRef.current = createImeiBarcodeTracker();
    }
  }, [hasImei]);

  function trackBarcodes(values: string[]): void {
    const imeis = trackerRef.current.appendFrame(values);
    if (imeis) {
      haptics.playFeedback();
      onImeisScanned(imeis);
    }
  }

  if (!permission.isGranted) {
    return (
      <PermissionPrompt
        permission={permission}
        reason="The camera reads the IMEI for you. You can also type it below."
      />
    );
  }
  return (
    <>
      <CameraFrame
        label="IMEI scanner"
        height={Math.min(
          MAX_VIEWFINDER_HEIGHT,
          height * VIEWFINDER_HEIGHT_RATIO,
        )}
        isTargetFound={hasImei}
        onBarcodesScanned={trackBarcodes}
        {...frameProps}
      />
      {!hasImei && (
        <Button
          label="No barcode? Read the digits"
          icon={ScanText}
          variant="tinted"
          {...buttonProps}
        />
      )}
    </>
  );
}

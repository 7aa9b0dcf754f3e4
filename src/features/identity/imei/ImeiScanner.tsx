import ScanText from 'lucide-react-native/icons/scan-text';
import React, {useState} from 'react';
import {createImeiBarcodeTracker} from '../../../domain/identity';
import {Button} from '../../../shared/components/Button';
import {CameraFrame} from '../../../shared/components/CameraFrame';
import {PermissionPrompt} from '../../../shared/components/PermissionPrompt';
import {usePermission} from '../../../shared/hooks/usePermission';
import {useServices} from '../../../shared/providers/ServicesProvider';
import type {PageCapture} from '../capture/usePageCapture';
import {useShutter} from '../capture/useShutter';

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
  const [tracker] = useState(createImeiBarcodeTracker);

  function trackBarcodes(values: string[]): void {
    const imeis = tracker.appendFrame(values);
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
        height={200}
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

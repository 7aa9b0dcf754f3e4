import {useState} from 'react';
import type {CameraPhoto} from '../../../services/device/camera';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/providers/ServicesProvider';
import {useTextRecognition} from './useTextRecognition';
import type {PageReader, RecognitionStatus} from './useTextRecognition';

export type ImageOrigin = 'camera' | 'library';
type AcquisitionStatus = 'idle' | 'aiming' | 'acquisitionFailed';
export type CaptureStatus = AcquisitionStatus | RecognitionStatus;

export interface PageCapture {
  status: CaptureStatus;
  /** Where the last image came from. */
  origin: ImageOrigin;
  isAcquiring: boolean;
  /** Opens the camera page or the system picker. */
  startCapture(origin: ImageOrigin): void;
  readPhoto(takePhoto: () => Promise<CameraPhoto>): void;
  retryRecognition(): void;
  cancelCapture(): void;
}

/** Acquires an image from the camera or the picker, and passes its text to `reader`. */
export function usePageCapture<Reading>(
  reader: PageReader<Reading>,
): PageCapture {
  const {imagePicker} = useServices();
  const recognition = useTextRecognition(reader);
  const {runOperation, isRunning} = useAsyncAction();
  const [status, setStatus] = useState<AcquisitionStatus>('idle');
  const [origin, setOrigin] = useState<ImageOrigin>('library');

  /** `acquireImage` resolves to null on cancel, which changes nothing. */
  function readImage(acquireImage: () => Promise<string | null>): void {
    void runOperation(async () => {
      try {
        const imageUri = await acquireImage();
        if (imageUri) {
          setStatus('idle');
          recognition.recognizeImage(imageUri);
        }
      } catch (error) {
        console.warn('Image acquisition failed', error);
        setStatus('acquisitionFailed');
      }
    });
  }

  async function pickImage(): Promise<string | null> {
    const outcome = await imagePicker.pickImage();
    return outcome.status === 'picked' ? outcome.uri : null;
  }

  return {
    status: status === 'idle' ? recognition.status : status,
    origin,
    isAcquiring: isRunning,
    startCapture(nextOrigin) {
      setOrigin(nextOrigin);
      if (nextOrigin === 'camera') {
        setStatus('aiming');
      } else {
        readImage(pickImage);
      }
    },
    readPhoto(takePhoto) {
      setOrigin('camera');
      readImage(async () => (await takePhoto()).uri);
    },
    retryRecognition: recognition.retryRecognition,
    cancelCapture() {
      setStatus('idle');
      recognition.cancelRecognition();
    },
  };
}

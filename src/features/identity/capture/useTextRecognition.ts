import {useCallback, useEffect, useRef, useState} from 'react';
import {TEXT_RECOGNITION_TIMEOUT_MS} from '../../../config/identity';
import type {TextLine} from '../../../domain/ocr/types';
import {logCleanupFailure} from '../../../services/inspections/inspectionFiles';
import {useServices} from '../../../shared/providers/ServicesProvider';

export type RecognitionStatus = 'idle' | 'reading' | 'unreadable' | 'timedOut';

export interface PageReader<Reading> {
  /** Returns null when `lines` contain nothing that the check needs. */
  parseLines(lines: TextLine[]): Reading | null;
  /** The file at `imageUri` is deleted when this settles. */
  onRead(reading: Reading, imageUri: string): void | Promise<void>;
}

export interface TextRecognition {
  status: RecognitionStatus;
  /** Takes ownership of the temporary file at `imageUri`. */
  recognizeImage(imageUri: string): void;
  /** Reads the same image again after a timeout. */
  retryRecognition(): void;
  cancelRecognition(): void;
}

interface Attempt {
  imageUri: string;
  timer: ReturnType<typeof setTimeout>;
}

/** Runs OCR with a timeout. A result that arrives after a cancel is dropped. */
export function useTextRecognition<Reading>({
  parseLines,
  onRead,
}: PageReader<Reading>): TextRecognition {
  const {textRecognizer, fileSystem} = useServices();
  const [status, setStatus] = useState<RecognitionStatus>('idle');
  const attemptRef = useRef<Attempt | null>(null);

  const releaseAttempt = useCallback(() => {
    if (attemptRef.current) {
      clearTimeout(attemptRef.current.timer);
      fileSystem.remove(attemptRef.current.imageUri).catch(logCleanupFailure);
      attemptRef.current = null;
    }
  }, [fileSystem]);
  useEffect(() => releaseAttempt, [releaseAttempt]);

  async function parseImage(imageUri: string): Promise<Reading | null> {
    try {
      return parseLines(await textRecognizer.recognizeText(imageUri));
    } catch (error) {
      console.warn('Text recognition failed', error);
      return null;
    }
  }

  async function startAttempt(imageUri: string): Promise<void> {
    const timer = setTimeout(
      () => setStatus('timedOut'),
      TEXT_RECOGNITION_TIMEOUT_MS,
    );
    const attempt = {imageUri, timer};
    attemptRef.current = attempt;
    setStatus('reading');
    const reading = await parseImage(imageUri);
    if (reading !== null && attemptRef.current === attempt) {
      await onRead(reading, imageUri);
    }
    if (attemptRef.current === attempt) {
      releaseAttempt();
      setStatus(reading === null ? 'unreadable' : 'idle');
    }
  }

  return {
    status,
    recognizeImage(imageUri) {
      releaseAttempt();
      void startAttempt(imageUri);
    },
    retryRecognition() {
      if (attemptRef.current) {
        void startAttempt(attemptRef.current.imageUri);
      }
    },
    cancelRecognition() {
      releaseAttempt();
      setStatus('idle');
    },
  };
}

import {useCallback, useEffect, useRef, useState} from 'react';
import {TEXT_RECOGNITION_TIMEOUT_MS} from '../../../config/identity';
import type {TextLine} from '../../../domain/ocr/types';
import {applyTimeout} from '../../../services/applyTimeout';
import {logCleanupFailure} from '../../../services/inspections/inspectionFiles';
import {useServices} from '../../../shared/providers/ServicesProvider';

export type RecognitionStatus = 'idle' | 'reading' | 'unreadable' | 'timeout';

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

/** Runs OCR with a timeout. A result that arrives after a cancel is dropped. */
export function useTextRecognition<Reading>({
  parseLines,
  onRead,
}: PageReader<Reading>): TextRecognition {
  const {textRecognizer, fileSystem} = useServices();
  const [status, setStatus] = useState<RecognitionStatus>('idle');
  const attemptRef = useRef<{imageUri: string} | null>(null);

  const releaseAttempt = useCallback(() => {
    if (attemptRef.current) {
      fileSystem.remove(attemptRef.current.imageUri).catch(logCleanupFailure);
      attemptRef.current = null;
    }
  }, [fileSystem]);
  useEffect(() => releaseAttempt, [releaseAttempt]);

  async function parseImage(
    imageUri: string,
  ): Promise<{status: 'read'; reading: Reading} | {status: 'unreadable'}> {
    try {
      const reading = parseLines(await textRecognizer.recognizeText(imageUri));
      return reading === null
        ? {status: 'unreadable'}
        : {status: 'read', reading};
    } catch (error) {
      console.warn('Text recognition failed', error);
      return {status: 'unreadable'};
    }
  }

  async function startAttempt(imageUri: string): Promise<void> {
    const attempt = {imageUri};
    attemptRef.current = attempt;
    setStatus('reading');
    const outcome = await applyTimeout(
      parseImage(imageUri),
      TEXT_RECOGNITION_TIMEOUT_MS,
    );
    if (attemptRef.current === attempt && outcome.status === 'read') {
      await onRead(outcome.reading, imageUri);
    }
    if (attemptRef.current !== attempt) {
      return;
    }
    // After a timeout, Retry needs the file.
    if (outcome.status !== 'timeout') {
      releaseAttempt();
    }
    setStatus(outcome.status === 'read' ? 'idle' : outcome.status);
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

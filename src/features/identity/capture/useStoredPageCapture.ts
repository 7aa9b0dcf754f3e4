import type {TextLine} from '../../../domain/ocr/types';
import {useRunningRecord} from '../../../shared/hooks/useRunningRecord';
import {useInspectionStore} from '../../../shared/providers/StorageProvider';
import {usePageCapture} from './usePageCapture';
import type {PageCapture} from './usePageCapture';

/**
 * A capture whose image stays with the inspection. `imagePath` is null when the
 * copy failed, which does not discard the reading.
 */
export function useStoredPageCapture<Reading>(
  parseLines: (lines: TextLine[]) => Reading | null,
  onRead: (reading: Reading, imagePath: string | null) => void,
): PageCapture {
  const {inspection} = useRunningRecord();
  const {importImage} = useInspectionStore();
  return usePageCapture({
    parseLines,
    async onRead(reading, imageUri) {
      const imagePath = await importImage(imageUri, inspection).catch(error => {
        console.warn('Copying the image to the inspection failed', error);
        return null;
      });
      onRead(reading, imagePath);
    },
  });
}

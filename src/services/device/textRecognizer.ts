import type {TextLine} from '../../domain/ocr/types';

export interface TextRecognizer {
  /**
   * Returns the lines of the image at the `file://` URI `imageUri`, in no
   * particular order. Rejects when the file is missing or is not an image.
   */
  recognizeText(imageUri: string): Promise<TextLine[]>;
}

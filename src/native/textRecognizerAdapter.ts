import TextRecognition from '@react-native-ml-kit/text-recognition';
import type {TextRecognizer} from '../services/device/textRecognizer';
import {convertPathToUri} from './fileUri';

export function createTextRecognizerAdapter(): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      const {blocks} = await TextRecognition.recognize(
        convertPathToUri(imageUri),
      );
      // A line without a frame cannot be paired with its label.
      return blocks
        .flatMap(block => block.lines)
        .flatMap(({text, frame}) => (frame ? {text, frame} : []));
    },
  };
}

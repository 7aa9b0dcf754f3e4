import type {TextLine} from '../../src/domain/ocr/types';
import type {TextRecognizer} from '../../src/services/device/textRecognizer';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeFileSystem} from './fakeFileSystem';

/** Recognises the image whose content is the displayable URI `imageContent`. */
export type RecognitionEngine = (imageContent: string) => Promise<TextLine[]>;

const TEXT_IMAGE_PREFIX = 'data:application/json,';

/** Returns the content of an image file in which the default engine finds `lines`. */
export function encodeTextImage(lines: readonly TextLine[]): string {
  const plainLines = lines.map(({text, frame}) => ({text, frame}));
  return TEXT_IMAGE_PREFIX + JSON.stringify(plainLines);
}

async function decodeTextImage(imageContent: string): Promise<TextLine[]> {
  return JSON.parse(imageContent.slice(TEXT_IMAGE_PREFIX.length));
}

export function createFakeTextRecognizer(
  scenarioStore: ScenarioStore,
  fileSystem: FakeFileSystem,
  engine: RecognitionEngine = decodeTextImage,
): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      const {textRecognition} = scenarioStore.getScenario();
      if (textRecognition === 'hangs') {
        return new Promise(() => {});
      }
      const imageContent = fileSystem.readFile(imageUri);
      if (imageContent === undefined || textRecognition === 'fails') {
        throw new Error(`Text recognition failed for imageUri "${imageUri}"`);
      }
      return engine(imageContent);
    },
  };
}

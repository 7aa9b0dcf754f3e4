import uuid from 'react-native-uuid';

import type {TextLine} from '../../src/domain/ocr/types';
import type {ImagePicker} from '../../src/services/device/imagePicker';
import type {ScenarioStore} from '../scenario/scenario';
import type {FakeFileSystem} from './fakeFileSystem';
import {encodeTextImage} from './fakeTextRecognizer';

/** Resolves to the content of the chosen image, or to null on cancel. */
export type ImageChooser = () => Promise<string | null>;

export interface FakeImagePicker extends ImagePicker {
  /** Makes every later pick return an image that contains `lines`. */
  selectPage(lines: readonly TextLine[]): void;
}

export function createFakeImagePicker(
  scenarioStore: ScenarioStore,
  fileSystem: FakeFileSystem,
  chooseImage: ImageChooser = async () => null,
): FakeImagePicker {
  let selectedContent: string | undefined;
  return {
    selectPage(lines) {
      selectedContent = encodeTextImage(lines);
    },
    async pickImage() {
      const {imagePicker} = scenarioStore.getScenario();
      if (imagePicker === 'fails') {
        throw new Error('The image picker failed with errorCode "others"');
      }
      const content =
        imagePicker === 'cancelled'
          ? null
          : (selectedContent ?? (await chooseImage()));
      if (content === null) {
        return {status: 'cancelled'};
      }
      const fileName = `${uuid.v4()}.png`;
      const path = await fileSystem.writeTemporaryFile(fileName, content);
      return {status: 'picked', uri: `file://${path}`};
    },
  };
}

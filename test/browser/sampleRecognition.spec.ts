import {expect, test} from '@playwright/test';
import {SAMPLE_IMAGES} from '../../dev/samples/sampleImages';
import {
  extractImeis,
  parseBatteryPage,
  parsePartsPage,
} from '../../src/domain/ocr';
import {openApp, pressControl} from './pageActions';

function parseAll(lines) {
  return [extractImeis(lines), parseBatteryPage(lines), parsePartsPage(lines)];
}

test('real OCR reads the sample images as they were drawn', async ({page}) => {
  test.slow();
  await openApp(page);
  const {boxLabel, unknownBattery, unknownParts} = SAMPLE_IMAGES;
  for (const {title, lines} of [boxLabel, unknownBattery, unknownParts]) {
    const recognition = page.evaluate(async () => {
      const {imagePicker, textRecognizer} = window.preview.services;
      return textRecognizer.recognizeText((await imagePicker.pickImage()).uri);
    });
    await pressControl(page, title);

    expect.soft(parseAll(await recognition), title).toEqual(parseAll(lines));
  }
});

import TextRecognition from '@react-native-ml-kit/text-recognition';
import {createTextRecognizerAdapter} from '../textRecognizerAdapter';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

const LABEL = {
  text: 'Maximum Capacity',
  frame: {left: 96, top: 412, width: 418, height: 51},
};
const VALUE = {
  text: '76%',
  frame: {left: 978, top: 414.5, width: 98, height: 40.25},
};

function mockBlocks(...lines) {
  const blocks = lines.map(line => ({
    ...line,
    recognizedLanguages: [],
    lines: [
      {...line, elements: [line], recognizedLanguages: [{languageCode: 'en'}]},
    ],
  }));
  TextRecognition.recognize.mockResolvedValue({text: '', blocks});
}

describe('recognizeText', () => {
  const {recognizeText} = createTextRecognizerAdapter();

  it('returns the lines of every block', async () => {
    mockBlocks(LABEL, VALUE);
    expect(await recognizeText('file:///tmp/page.png')).toEqual([LABEL, VALUE]);
  });

  it('omits a line that Android returns without a frame', async () => {
    mockBlocks(LABEL, {text: '93%'});
    expect(await recognizeText('file:///tmp/page.png')).toEqual([LABEL]);
  });

  it('passes a path as a percent-encoded URI', async () => {
    mockBlocks();
    await recognizeText('/cache/my page.png');
    expect(TextRecognition.recognize).toHaveBeenLastCalledWith(
      'file:///cache/my%20page.png',
    );
  });
});

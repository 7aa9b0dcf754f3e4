import {launchImageLibrary} from 'react-native-image-picker';
import {MAX_OCR_IMAGE_SIDE_PX} from '../../config/ocr';
import {createImagePickerAdapter} from '../imagePickerAdapter';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

function pickImage(response) {
  launchImageLibrary.mockResolvedValue(response);
  return createImagePickerAdapter().pickImage();
}

describe('pickImage', () => {
  it.each([
    {
      uri: 'file:///var/mobile/Containers/Data/Application/7A/tmp/1F0E.png',
      type: 'image/png',
    },
    {
      uri: 'file:///data/user/0/app.onceover/cache/rn_image_picker_lib_temp_4c.jpg',
      originalPath: '/sdcard/.transforms/synthetic/picker/0/media/1000.jpg',
      type: 'image/jpeg',
    },
  ])('returns the temporary copy of an $type', async asset => {
    expect(await pickImage({assets: [asset]})).toEqual({
      status: 'picked',
      uri: asset.uri,
    });
  });

  it('reports a cancellation', async () => {
    expect(await pickImage({didCancel: true})).toEqual({status: 'cancelled'});
  });

  it('rejects with the error code', async () => {
    await expect(pickImage({errorCode: 'others'})).rejects.toThrow(
      'errorCode "others"',
    );
  });

  it('scales a large image down and asks for no photo metadata', async () => {
    await pickImage({didCancel: true});
    const [options] = launchImageLibrary.mock.lastCall;
    expect(options).toMatchObject({
      maxWidth: MAX_OCR_IMAGE_SIDE_PX,
      maxHeight: MAX_OCR_IMAGE_SIDE_PX,
    });
    expect(options.includeExtra).toBeUndefined();
  });
});

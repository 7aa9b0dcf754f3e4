import {launchImageLibrary} from 'react-native-image-picker';
import {MAX_OCR_IMAGE_SIDE_PX} from '../config/ocr';
import type {ImagePicker} from '../services/device/imagePicker';

export function createImagePickerAdapter(): ImagePicker {
  return {
    async pickImage() {
      // `includeExtra` stays unset, because it asks for the photo permission.
      const {didCancel, assets, errorCode, errorMessage} =
        await launchImageLibrary({
          mediaType: 'photo',
          maxWidth: MAX_OCR_IMAGE_SIDE_PX,
          maxHeight: MAX_OCR_IMAGE_SIDE_PX,
          // Converts HEIC to JPEG on iOS.
          assetRepresentationMode: 'compatible',
        });
      if (didCancel) {
        return {status: 'cancelled'};
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        throw new Error(
          `launchImageLibrary returned no image: errorCode "${errorCode}", errorMessage "${errorMessage}"`,
        );
      }
      return {status: 'picked', uri};
    },
  };
}

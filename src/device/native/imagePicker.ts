import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../imagePicker';

// The size that the server stores. It also keeps a queued PNG below the 2 MB that Android's storage can read.
const MAX_SIDE_PIXELS = 512;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.8,
      includeBase64: true,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode !== undefined) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    const asset = assets?.[0];
    if (asset?.base64 === undefined) {
      return null;
    }
    const mimeType = asset.type ?? 'image/jpeg';
    return { uri: `data:${mimeType};base64,${asset.base64}`, mimeType, fileName: asset.fileName ?? 'image.jpg' };
  },
  appendImage(form, fieldName, image) {
    form.append(fieldName, { uri: image.uri, type: image.mimeType, name: image.fileName });
    return Promise.resolve();
  },
};

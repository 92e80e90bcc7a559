import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, PhotosAdapter } from '@/services/adapters';
import { createLocalFile } from '@/services/native/localFile';

/** Keeps a receipt readable and the file far below the server's limit of 5 MB. */
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Encoding again also converts HEIC and drops metadata such as the GPS position. */
async function convertToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return createLocalFile(jpeg.uri);
}

/** Converts one photo at a time, because each decoded photo takes tens of megabytes. */
async function convertAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<LocalFile[]> {
  const photos = [];
  for (const asset of assets) photos.push(await convertToJpeg(asset));
  return photos;
}

export const photosAdapter: PhotosAdapter = {
  async takePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return convertAssets(assets ?? []);
  },
  async pickPhotos(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android phones without the system photo picker ignore selectionLimit.
    return convertAssets(assets?.slice(0, maxCount) ?? []);
  },
};

import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photosAdapter } from '@/services/native/photos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@/services/native/localFile', () => ({ createLocalFile: (uri) => ({ uri }) }));

const resize = jest.fn();

function createPickerResult(width: number, height: number, count = 1) {
  return { canceled: false, assets: Array(count).fill({ uri: 'file:///a.heic', width, height }) };
}

beforeEach(() => {
  resize.mockClear();
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const renderAsync = async () => ({ saveAsync, release: jest.fn() });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync, release: jest.fn() });
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer edge of a %d by %d photo', async (width, height, expectedSize) => {
  jest.mocked(launchCameraAsync).mockResolvedValue(createPickerResult(width, height));

  await photosAdapter.takePhoto();

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('converts a small photo to JPEG without enlarging it', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult(800, 600));

  expect(await photosAdapter.pickPhotos(3)).toEqual([{ uri: 'file:///converted.jpeg' }]);
  expect(resize).not.toHaveBeenCalled();
});

it('keeps maxCount photos when the picker returns more', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult(800, 600, 5));

  expect(await photosAdapter.pickPhotos(2)).toHaveLength(2);
});

it('returns no photos when the user cancels', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photosAdapter.takePhoto()).toEqual([]);
  expect(await photosAdapter.pickPhotos(3)).toEqual([]);
});

it('rejects without the camera permission', async () => {
  jest.mocked(launchCameraAsync).mockRejectedValue(new Error('User rejected permissions'));

  await expect(photosAdapter.takePhoto()).rejects.toThrow('User rejected permissions');
});

import { appendPhotos, MAX_PHOTO_BYTES } from '@/core/tickets';

const createPhotos = (...sizes: number[]) => sizes.map((sizeBytes) => ({ sizeBytes }));

describe('appendPhotos', () => {
  it('accepts three photos of exactly the maximum size', () => {
    const photos = createPhotos(MAX_PHOTO_BYTES, MAX_PHOTO_BYTES, MAX_PHOTO_BYTES);

    expect(appendPhotos([], photos)).toEqual({ photos, problem: null });
  });

  it('leaves out a fourth photo and keeps the first three', () => {
    expect(appendPhotos(createPhotos(1, 2), createPhotos(3, 4))).toEqual({
      photos: createPhotos(1, 2, 3),
      problem: 'too_many_photos',
    });
  });

  it('leaves out an oversized photo and keeps the others', () => {
    expect(appendPhotos(createPhotos(1), createPhotos(MAX_PHOTO_BYTES + 1, 2))).toEqual({
      photos: createPhotos(1, 2),
      problem: 'photo_too_large',
    });
  });
});

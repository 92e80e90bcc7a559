export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

type PhotoProblem = 'photo_too_large' | 'too_many_photos';

/** Appends the `candidates` that are within the limits; `problem` says why any were left out. */
export function appendPhotos<Photo extends { sizeBytes: number }>(
  photos: Photo[],
  candidates: Photo[],
): { photos: Photo[]; problem: PhotoProblem | null } {
  const accepted = candidates.filter((photo) => photo.sizeBytes <= MAX_PHOTO_BYTES);
  const combined = [...photos, ...accepted];
  if (combined.length > MAX_PHOTO_COUNT) {
    return { photos: combined.slice(0, MAX_PHOTO_COUNT), problem: 'too_many_photos' };
  }
  const hasOversizedPhoto = accepted.length < candidates.length;
  return { photos: combined, problem: hasOversizedPhoto ? 'photo_too_large' : null };
}

export const PHOTO_URL_PREFIX = '/photos';

export type PhotoSize = 'card' | 'gallery';

const STORED_PHOTO_URL_PATTERN = /^\/photos\/(\w+)-gallery\.webp$/;

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

/** Root-relative, so that it resolves against whichever address a client uses for the API. */
export function getPhotoUrl(photoId: string, size: PhotoSize): string {
  return `${PHOTO_URL_PREFIX}/${getPhotoFileName(photoId, size)}`;
}

/** Returns undefined for an imported URL, which has no stored files. */
export function findPhotoId(photoUrl: string): string | undefined {
  return STORED_PHOTO_URL_PATTERN.exec(photoUrl)?.[1];
}

/** Returns the card size of an uploaded photo. An imported URL has only one size. */
export function getCardPhotoUrl(photoUrl: string): string {
  const photoId = findPhotoId(photoUrl);
  return photoId ? getPhotoUrl(photoId, 'card') : photoUrl;
}

import { createHash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getPhotoFileName, getPhotoUrl, type PhotoSize } from './photo.urls.js';

const PHOTO_ID_LENGTH = 20;
const PHOTO_VARIANTS: { size: PhotoSize; maxEdgePixels: number }[] = [
  { size: 'card', maxEdgePixels: 900 },
  { size: 'gallery', maxEdgePixels: 1800 },
];

/** Stores `image` upright, without metadata, as WebP in each size. Returns the URL of the gallery size. */
export async function storePhoto(photoDirectory: string, image: Buffer): Promise<string> {
  // A content hash as the id makes each URL immutable.
  const photoId = createHash('sha256').update(image).digest('hex').slice(0, PHOTO_ID_LENGTH);
  await mkdir(photoDirectory, { recursive: true });
  for (const { size, maxEdgePixels } of PHOTO_VARIANTS) {
    await sharp(image)
      .autoOrient()
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toFile(path.join(photoDirectory, getPhotoFileName(photoId, size)));
  }
  return getPhotoUrl(photoId, 'gallery');
}

import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getPhotoFileName, getPhotoUrl, type PhotoSize } from './photo.urls.js';

const PHOTO_ID_LENGTH = 20;
const UPLOAD_FORMATS = ['jpeg', 'png', 'webp'];
const PHOTO_VARIANTS: { size: PhotoSize; maxEdgePixels: number }[] = [
  { size: 'card', maxEdgePixels: 900 },
  { size: 'gallery', maxEdgePixels: 1800 },
];

async function writeVariant(image: Buffer, maxEdgePixels: number, filePath: string): Promise<void> {
  // Renaming is atomic, so no instance ever serves a partly written file.
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await sharp(image)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toFile(temporaryPath);
  await rename(temporaryPath, filePath);
}

/** Decodes all of `image`, because a truncated file still has a valid header. */
export async function isSupportedPhoto(image: Buffer): Promise<boolean> {
  try {
    const { format } = await sharp(image).metadata();
    if (!UPLOAD_FORMATS.includes(format)) return false;
    await sharp(image).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
    return true;
  } catch {
    // sharp reports every decoding failure as a plain Error.
    return false;
  }
}

/** Stores `image` upright, without metadata, as WebP in each size. Returns the URL of the gallery size. */
export async function storePhoto(photoDirectory: string, image: Buffer): Promise<string> {
  // A content hash as the id makes each URL immutable.
  const photoId = createHash('sha256').update(image).digest('hex').slice(0, PHOTO_ID_LENGTH);
  await mkdir(photoDirectory, { recursive: true });
  for (const { size, maxEdgePixels } of PHOTO_VARIANTS) {
    const filePath = path.join(photoDirectory, getPhotoFileName(photoId, size));
    if (!existsSync(filePath)) await writeVariant(image, maxEdgePixels, filePath);
  }
  return getPhotoUrl(photoId, 'gallery');
}

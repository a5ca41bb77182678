import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { getPhotoFileName, type PhotoSize } from './photo.urls.js';

export interface EncodedPhoto {
  id: string;
  variants: { size: PhotoSize; content: Buffer }[];
}

const PHOTO_ID_LENGTH = 20;
const UPLOAD_FORMATS = ['jpeg', 'png', 'webp'];
const PHOTO_VARIANTS: { size: PhotoSize; maxEdgePixels: number }[] = [
  { size: 'card', maxEdgePixels: 900 },
  { size: 'gallery', maxEdgePixels: 1800 },
];

function getPhotoPath(photoDirectory: string, photoId: string, size: PhotoSize): string {
  return path.join(photoDirectory, getPhotoFileName(photoId, size));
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

/** A content hash, which makes each URL immutable. */
export function calculatePhotoId(image: Buffer): string {
  return createHash('sha256').update(image).digest('hex').slice(0, PHOTO_ID_LENGTH);
}

/** Encodes `image` upright, without metadata, as WebP in each size. */
export async function encodePhoto(image: Buffer): Promise<EncodedPhoto> {
  const variants: EncodedPhoto['variants'] = [];
  for (const { size, maxEdgePixels } of PHOTO_VARIANTS) {
    const content = await sharp(image)
      .autoOrient()
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
    variants.push({ size, content });
  }
  return { id: calculatePhotoId(image), variants };
}

export async function writePhotoFiles(photoDirectory: string, photo: EncodedPhoto): Promise<void> {
  await mkdir(photoDirectory, { recursive: true });
  for (const { size, content } of photo.variants) {
    const filePath = getPhotoPath(photoDirectory, photo.id, size);
    // Renaming is atomic, so no instance ever serves a partly written file.
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
  }
}

export async function deletePhotoFiles(photoDirectory: string, photoId: string): Promise<void> {
  for (const { size } of PHOTO_VARIANTS) {
    await rm(getPhotoPath(photoDirectory, photoId, size), { force: true });
  }
}

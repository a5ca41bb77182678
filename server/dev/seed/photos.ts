import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { calculatePhotoId, encodePhoto, writePhotoFiles } from '../../src/modules/photos/photo.service.js';
import { getPhotoFileName, getPhotoUrl } from '../../src/modules/photos/photo.urls.js';

/** Maps a sample image's name, such as "lounge-01", to its stored URL. */
export type PhotoUrls = Map<string, string>;

const IMAGE_DIRECTORY = new URL('./images/', import.meta.url);

export async function storeSamplePhotos(photoDirectory: string): Promise<PhotoUrls> {
  const fileNames = await readdir(IMAGE_DIRECTORY);
  const entries = fileNames.map(async (fileName): Promise<[string, string]> => {
    const image = await readFile(new URL(fileName, IMAGE_DIRECTORY));
    const photoId = calculatePhotoId(image);
    // The gallery size is written last.
    if (!existsSync(path.join(photoDirectory, getPhotoFileName(photoId, 'gallery')))) {
      await writePhotoFiles(photoDirectory, await encodePhoto(image));
    }
    return [path.parse(fileName).name, getPhotoUrl(photoId, 'gallery')];
  });
  return new Map(await Promise.all(entries));
}

export function getPhotoUrls(photoUrls: PhotoUrls, imageNames: string[]): string[] {
  return imageNames.map((imageName) => {
    const photoUrl = photoUrls.get(imageName);
    if (!photoUrl) throw new Error(`no sample image is named ${imageName}`);
    return photoUrl;
  });
}

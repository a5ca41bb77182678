import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createImage,
  getPublicSpace,
  listFieldErrors,
  postForm,
  postPhoto,
  signInAsAdmin,
} from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { guest } from '../support/testServer.js';

const MAX_BYTE_COUNT = 15 * 1024 * 1024;
const JPEG_IMAGE = await createImage(2400, 1200).jpeg().toBuffer();
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
const SVG_IMAGE = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
const TWO_PHOTOS = ['/photos/first-gallery.webp', '/photos/second-gallery.webp'];

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
});

/** Returns the URL of each stored size. */
async function uploadPhoto(image) {
  const space = await createTestSpace({ photos: [] });
  await postPhoto(admin, space, image).expect(303);
  const { cardPhotoUrl, photos } = await getPublicSpace(space.id);
  return { card: cardPhotoUrl, gallery: photos[0] };
}

async function readMetadata(photoUrl) {
  const response = await guest.get(photoUrl).expect(200);
  return sharp(response.body).metadata();
}

describe('upload', () => {
  it.each([
    ['card', 900],
    ['gallery', 1800],
  ])('stores the %s size as WebP, %i pixels wide', async (size, width) => {
    const photoUrls = await uploadPhoto(JPEG_IMAGE);

    expect(await readMetadata(photoUrls[size])).toMatchObject({ format: 'webp', width });
  });

  it('applies the EXIF orientation', async () => {
    const image = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { gallery } = await uploadPhoto(image);

    expect(await readMetadata(gallery)).toMatchObject({ width: 30, height: 40 });
  });

  it('strips the metadata', async () => {
    const image = await createImage()
      .withExif({ IFD0: { Artist: 'Arjun Rao' } })
      .jpeg()
      .toBuffer();

    const { gallery } = await uploadPhoto(image);

    expect(await readMetadata(gallery)).not.toHaveProperty('exif');
  });

  it('serves the photo with immutable caching', async () => {
    const { card } = await uploadPhoto(JPEG_IMAGE);

    await guest.get(card).expect('Cache-Control', 'public, max-age=31536000, immutable');
  });

  it('adds a repeated photo once', async () => {
    const space = await createTestSpace({ photos: [] });

    await postPhoto(admin, space, JPEG_IMAGE).attach('photos', JPEG_IMAGE, 'copy.jpg').expect(303);

    expect((await getPublicSpace(space.id)).photos).toHaveLength(1);
  });

  it.each([
    ['IMG_1.HEIC', 'is HEIC: export it as JPEG first', HEIC_HEADER],
    ['दरें.jpg', 'is another kind of file, or is damaged', Buffer.from('name,price')],
    ['logo.svg', 'is another kind of file, or is damaged', SVG_IMAGE],
    ['empty.jpg', 'is another kind of file, or is damaged', Buffer.alloc(0)],
    ['truncated.jpg', 'is another kind of file, or is damaged', JPEG_IMAGE.subarray(0, -2000)],
  ])('reports that %s %s', async (fileName, cause, image) => {
    const response = await postPhoto(admin, await createTestSpace(), image, fileName).expect(400);

    expect(listFieldErrors(response)).toEqual([`Photos must be JPEG, PNG or WebP. “${fileName}” ${cause}.`]);
  });

  it('adds nothing when one of the files is rejected', async () => {
    const space = await createTestSpace({ photos: [] });

    await postPhoto(admin, space, JPEG_IMAGE).attach('photos', SVG_IMAGE, 'logo.svg').expect(400);

    expect((await getPublicSpace(space.id)).photos).toEqual([]);
  });

  it('accepts a file of exactly 15 MB', async () => {
    await postPhoto(admin, await createTestSpace(), Buffer.concat([JPEG_IMAGE], MAX_BYTE_COUNT)).expect(303);
  });

  it('rejects a file over 15 MB', async () => {
    const response = await postPhoto(admin, await createTestSpace(), Buffer.alloc(MAX_BYTE_COUNT + 1)).expect(
      413,
    );

    expect(listFieldErrors(response)).toEqual(['Photos must be at most 15 MB each.']);
  });

  it('rejects a 21st photo', async () => {
    const space = await createTestSpace({
      photos: range(20).map((index) => `/photos/${index}-gallery.webp`),
    });

    const response = await postPhoto(admin, space, JPEG_IMAGE).expect(400);

    expect(listFieldErrors(response)).toEqual(['Photos are limited to 20 for one listing.']);
  });

  it('rejects a form without a file', async () => {
    const space = await createTestSpace();

    const response = await postForm(admin, `/listings/${space.id}/photos`).expect(400);

    expect(listFieldErrors(response)).toEqual(['Photos must be chosen before you upload.']);
  });
});

describe('gallery', () => {
  it.each([
    ['cover', ['/photos/second-gallery.webp', '/photos/first-gallery.webp']],
    ['remove', ['/photos/first-gallery.webp']],
  ])('applies the %s action to the second photo', async (action, expectedPhotos) => {
    const space = await createTestSpace({ photos: TWO_PHOTOS });

    await postForm(admin, `/listings/${space.id}/photos/${action}`, { photoUrl: TWO_PHOTOS[1] }).expect(303);

    expect((await getPublicSpace(space.id)).photos).toEqual(expectedPhotos);
  });

  it('refuses a cover that is not one of the photos', async () => {
    const space = await createTestSpace();

    await postForm(admin, `/listings/${space.id}/photos/cover`, { photoUrl: TWO_PHOTOS[0] }).expect(404);
  });

  it.each([
    ['live', 409],
    ['paused', 303],
  ])('responds to removing the last photo of a %s listing with %i', async (status, expectedStatus) => {
    const { id, photos } = await createTestSpace({ status });

    await postForm(admin, `/listings/${id}/photos/remove`, { photoUrl: photos[0] }).expect(expectedStatus);
  });
});

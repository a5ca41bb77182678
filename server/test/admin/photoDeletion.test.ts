import { readdir } from 'node:fs/promises';

import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { createImage, getPublicSpace, postForm, postPhoto, signInAsAdmin } from '../support/admin.js';
import { runQueuedJobs } from '../support/jobs.js';
import { importRows } from '../support/listingImport.js';
import { createTestSpace } from '../support/spaces.js';
import { config, database, guest } from '../support/testServer.js';

const IMAGE = await createImage().jpeg().toBuffer();

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
});

async function createSpaceWithPhoto() {
  const space = await createTestSpace({ status: 'paused', photos: [] });
  await postPhoto(admin, space, IMAGE).expect(303);
  return getPublicSpace(space.id);
}

function getStoredSpace() {
  return database.selectFrom('spaces').selectAll().executeTakeFirstOrThrow();
}

function removePhoto(space, photoUrl = space.photos[0]) {
  return postForm(admin, `/listings/${space.id}/photos/remove`, { photoUrl }).expect(303);
}

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

describe('a removed photo', () => {
  it.each(['card', 'gallery'])('is no longer served in the %s size', async (size) => {
    const space = await createSpaceWithPhoto();
    const photoUrls = { card: space.cardPhotoUrl, gallery: space.photos[0] };

    await removePhoto(space);
    await runQueuedJobs();

    await guest.get(photoUrls[size]).expect(404);
  });

  it('stays while another listing has it', async () => {
    const otherSpace = await createSpaceWithPhoto();

    await removePhoto(await createSpaceWithPhoto());
    await runQueuedJobs();

    await guest.get(otherSpace.photos[0]).expect(200);
  });

  it('stays when a concurrent upload adds it', async () => {
    const space = await createSpaceWithPhoto();
    await removePhoto(space);

    const operations = await database.transaction().execute(async (transaction) => {
      // Blocks the upload after it has written the files.
      await sql`lock table spaces in share mode`.execute(transaction);
      const upload = Promise.resolve(postPhoto(admin, space, IMAGE).expect(303));
      await expect.poll(countBlockedQueries).toBe(1);
      const deletion = runQueuedJobs();
      await expect.poll(countBlockedQueries).toBe(2);
      return [upload, deletion];
    });
    await Promise.all(operations);

    await guest.get(space.photos[0]).expect(200);
  });

  it('stays when a concurrent import writes its URL back', async () => {
    await importRows({ photos: '' });
    await postPhoto(admin, await getStoredSpace(), IMAGE).expect(303);
    const space = await getStoredSpace();

    const operations = await database.transaction().execute(async (transaction) => {
      // Blocks the insert of BLR-02, which comes between the import's read and update of `space`.
      await sql`select from users for update`.execute(transaction);
      const listingImport = importRows({ photos: 'https://example.com/new.jpg' }, { listingCode: 'BLR-02' });
      await expect.poll(countBlockedQueries).toBe(1);
      await removePhoto(space);
      const deletion = runQueuedJobs();
      await expect.poll(countBlockedQueries).toBe(2);
      return [listingImport, deletion];
    });
    await Promise.all(operations);

    await guest.get(space.photos[0]).expect(200);
  });
});

describe('an upload over the photo limit', () => {
  it('stores no file', async () => {
    const space = await createTestSpace({
      photos: range(20).map((index) => `https://example.com/${index}.jpg`),
    });
    const initialFileNames = await readdir(config.photoDirectory);

    await postPhoto(admin, space, await createImage().png().toBuffer()).expect(400);

    expect(await readdir(config.photoDirectory)).toEqual(initialFileNames);
  });
});

import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { buildWavAudio, postAudio, postTurn, TURN_CONTEXT } from '../support/assistant.js';
import { guest, llmClient, transcriber } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

it.each([
  ['post', '/assistant'],
  ['get', '/assistant/turns'],
  ['get', '/assistant/quota'],
])('returns 401 to a guest for %s %s', async (method, path) => {
  expect((await guest[method](path)).status).toBe(401);
});

describe('text', () => {
  it('accepts 500 characters', async () => {
    const response = await postTurn(await createTestUser(), { text: 'a'.repeat(500) });

    expect(response.status).toBe(200);
  });

  it.each([
    ['text', { text: 'a'.repeat(501) }],
    ['text', { text: '  ' }],
    ['text', { text: undefined }],
    ['cityId', { cityId: 'atlantis' }],
    ['previousTurnId', { relaxedFilter: 'budget' }],
  ])('names the invalid field %s (case %#)', async (fieldName, overrides) => {
    const response = await postTurn(await createTestUser(), overrides).expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
  });
});

describe('audio', () => {
  it('stores the transcript as the input', async () => {
    const response = await postAudio(await createTestUser(), buildWavAudio(2));

    expect(response.body).toMatchObject({ input: 'A cabin for four', inputMode: 'voice' });
  });

  it('extracts the criteria from the transcript', async () => {
    await postAudio(await createTestUser(), buildWavAudio(2));

    expect(llmClient.receivedTexts).toEqual(['A cabin for four']);
  });

  it('accepts a recording that overruns the limit by under a second', async () => {
    const response = await postAudio(await createTestUser(), buildWavAudio(60.5));

    expect(response.status).toBe(200);
  });

  it('names the duration limit', async () => {
    const response = await postAudio(await createTestUser(), buildWavAudio(62)).expect(400);

    expect(response.body.error).toEqual({
      code: 'audio_too_long',
      message: 'audio must be at most 60 seconds, received 62',
    });
  });

  it('names the size limit', async () => {
    const response = await postAudio(await createTestUser(), Buffer.alloc(5 * 1024 * 1024 + 1)).expect(413);

    expect(response.body.error.message).toBe('audio exceeds the limit of 5 MB');
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('not audio')],
    ['a truncated header', buildWavAudio(1).subarray(0, 20)],
  ])('rejects %s', async (_name, audio) => {
    const response = await postAudio(await createTestUser(), audio).expect(400);

    expect(response.body.error.fieldErrors).toEqual({
      audio: 'must be an audio file with a readable duration',
    });
  });

  it.each(['', ' . '])('reports the transcript %j as unrecognised speech', async (transcript) => {
    transcriber.transcript = transcript;

    const response = await postAudio(await createTestUser(), buildWavAudio(2)).expect(400);

    expect(response.body.error.code).toBe('speech_not_recognized');
  });

  it('rejects text beside audio', async () => {
    const response = await postAudio(await createTestUser(), buildWavAudio(2)).field('text', 'A desk');

    expect(response.body.error.fieldErrors).toEqual({ text: 'must be omitted with audio' });
  });

  it('rejects a file under another field name', async () => {
    const { api } = await createTestUser();

    const response = await api
      .post('/assistant')
      .field(TURN_CONTEXT)
      .attach('file', buildWavAudio(1), 'a.wav');

    expect(response.status).toBe(400);
  });

  it('rejects a truncated multipart body', async () => {
    const { api } = await createTestUser();

    const response = await api.post('/assistant').type('multipart/form-data; boundary=x').send('--x\r\n');

    expect(response.status).toBe(400);
  });
});

describe('AAC audio, as phones record it', () => {
  function readFixture(fileName) {
    return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
  }

  async function postRecording(audio) {
    return postAudio(await createTestUser(), audio, 'recording.m4a');
  }

  it.each([
    ['iOS', 'brand-m4a.m4a'],
    ['Android', 'brand-mp42.m4a'],
  ])('accepts the MP4 brand of %s', async (_platform, fileName) => {
    const response = await postRecording(readFixture(fileName));

    expect(response.body.input).toBe('A cabin for four');
  });

  it('enforces the duration limit', async () => {
    const response = await postRecording(readFixture('65-seconds.m4a'));

    expect(response.body.error.code).toBe('audio_too_long');
  });

  it('rejects a recording that ends before its moov box', async () => {
    const audio = readFixture('brand-mp42.m4a');

    const response = await postRecording(audio.subarray(0, audio.indexOf('moov')));

    expect(Object.keys(response.body.error.fieldErrors)).toEqual(['audio']);
  });
});

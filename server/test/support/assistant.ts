import { createTestSpace } from './spaces.js';
import { llmClient } from './testServer.js';
import { createTestUser } from './users.js';

export const TURN_CONTEXT = { cityId: 'bengaluru', plan: 'monthly' };

const WAV_SAMPLE_RATE = 8000;

export function postTurn(user, overrides = {}) {
  return user.api.post('/assistant').send({ ...TURN_CONTEXT, text: 'A place to work', ...overrides });
}

export function postAudio(user, audio, fileName = 'recording.wav') {
  return user.api.post('/assistant').field(TURN_CONTEXT).attach('audio', audio, fileName);
}

/** Runs one conversation of a new user, in which the model states each of `criteriaList`. Returns the last turn. */
export async function runTurns(...criteriaList) {
  const user = await createTestUser();
  let turn;
  for (const criteria of criteriaList) {
    llmClient.criteria = criteria;
    turn = (await postTurn(user, { previousTurnId: turn?.id }).expect(200)).body;
  }
  return turn;
}

export async function getRemainingTurnCount(user) {
  const response = await user.api.get('/assistant/quota').expect(200);
  return response.body.remainingTurnCount;
}

export function listResultNames(turn) {
  return turn.results.map(({ space }) => space.name);
}

export function createCabin({ seats = 4, priceInr = 19_500, gstIncluded = false, ...overrides } = {}) {
  return createTestSpace({
    type: 'private_office',
    ratingAvg: 4.8,
    ratingCount: 20,
    planOptions: [{ seats, priceInr, gstIncluded }],
    ...overrides,
  });
}

/** Returns silent 8-bit mono PCM. */
export function buildWavAudio(durationSeconds) {
  const samples = Buffer.alloc(durationSeconds * WAV_SAMPLE_RATE, 128);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(WAV_SAMPLE_RATE, 24);
  header.writeUInt32LE(WAV_SAMPLE_RATE, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

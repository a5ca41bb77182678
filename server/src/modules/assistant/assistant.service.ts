import { randomUUID } from 'node:crypto';

import { difference } from 'es-toolkit';

import type { Dependencies } from '../../dependencies.js';
import { ApiError, createValidationError } from '../../http/apiError.js';
import { listCityRows } from '../cities/city.repository.js';
import { getCityById } from '../cities/city.service.js';
import type { TurnRow } from './assistant.repository.js';
import type { Turn, TurnRequest } from './assistant.schemas.js';
import { assertAudioDuration } from './audioUpload.js';
import { listCityCoverage } from './coverage.repository.js';
import { clearFilters } from './criteria.js';
import {
  getBaseCriteria,
  type Interpretation,
  interpretText,
  listLocalityNames,
} from './criteria.service.js';
import { throwAssistantUnavailable } from './gatewayFailure.js';
import { expandTurn } from './history.service.js';
import { listOtherCityHints } from './notes.js';
import { consumeAttempt, storeTurnWithinLimit } from './quota.service.js';
import { buildShortlist } from './shortlist.service.js';
import { listOutcomeSentences } from './summary.js';

type Reply = Pick<TurnRow, 'parsedCriteria' | 'summary' | 'results' | 'relaxations'>;

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

async function readInput(
  { transcriber }: Dependencies,
  { text, audio }: TurnRequest,
  signal: AbortSignal,
): Promise<string> {
  if (text && audio) throw createValidationError({ text: 'must be omitted with audio' });
  if (text) return text;
  if (!audio) throw createValidationError({ text: 'is required without audio' });

  await assertAudioDuration(audio);
  const transcript = await transcriber.transcribeAudio(audio, signal).catch(throwAssistantUnavailable);
  if (!LETTER_OR_DIGIT_PATTERN.test(transcript)) {
    throw new ApiError('speech_not_recognized', 'audio contains no recognisable speech');
  }
  return transcript;
}

async function buildReply(
  dependencies: Dependencies,
  { criteria, notes }: Interpretation,
  signal: AbortSignal,
): Promise<Reply> {
  const { database } = dependencies;
  const cityName = getCityById(await listCityRows(database), criteria.cityId).name;
  const localityNames = await listLocalityNames(database, criteria.cityId);
  const unknownNames = difference(criteria.localities, localityNames);
  const coverage = unknownNames.length > 0 ? await listCityCoverage(database) : [];
  const shortlist = await buildShortlist(dependencies, criteria, signal);

  const sentences = [
    ...listOutcomeSentences({ ...shortlist, criteria, cityName, localityNames, unknownNames }),
    ...listOtherCityHints(unknownNames, coverage),
    ...notes,
  ];
  const { results, relaxations } = shortlist;
  return { parsedCriteria: criteria, summary: sentences.join(' '), results, relaxations };
}

export async function createTurn(
  dependencies: Dependencies,
  userId: string,
  request: TurnRequest,
): Promise<Turn> {
  const { config, database, clock } = dependencies;
  const signal = AbortSignal.timeout(config.assistantTimeoutMs);
  const baseCriteria = await getBaseCriteria(database, userId, request);
  await consumeAttempt(dependencies, userId);

  const input = await readInput(dependencies, request, signal);
  const interpretation = request.relaxedFilter
    ? { criteria: clearFilters(baseCriteria, [request.relaxedFilter]), notes: [] }
    : await interpretText(dependencies, input, baseCriteria, signal);
  const reply = await buildReply(dependencies, interpretation, signal);

  const row: TurnRow = {
    id: randomUUID(),
    isFollowUp: request.previousTurnId !== undefined,
    input,
    inputMode: request.audio ? 'voice' : 'text',
    ...reply,
    createdAt: clock.getNow(),
  };
  await storeTurnWithinLimit(database, userId, row);
  return expandTurn(database, row);
}

import { uniq } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { CriteriaContext } from '../../gateways/llmClient.js';
import { createNotFoundError } from '../../http/apiError.js';
import { listCityRows } from '../cities/city.repository.js';
import { getRequestedCity, listLocalities } from '../cities/city.service.js';
import { findTurnRow } from './assistant.repository.js';
import type { Criteria, TurnRequest } from './assistant.schemas.js';
import { createDefaultCriteria, refineCriteria } from './criteria.js';
import { throwAssistantUnavailable } from './gatewayFailure.js';
import { listStatedLocations, matchCities, resolveLocalities } from './locations.js';
import { listAdjustmentNotes } from './notes.js';

export interface Interpretation {
  criteria: Criteria;
  /** Sentences that tell the user where `criteria` differs from the request. */
  notes: string[];
}

const MAX_CONTEXT_LOCALITY_COUNT = 100;

export async function listLocalityNames(database: Database, cityId: string): Promise<string[]> {
  const localities = await listLocalities(database, cityId);
  return localities.map(({ name }) => name);
}

/** Returns the criteria that the request refines: the previous turn's, or the defaults of a new search. */
export async function getBaseCriteria(
  database: Database,
  userId: string,
  { cityId, plan, previousTurnId }: TurnRequest,
): Promise<Criteria> {
  const city = getRequestedCity(await listCityRows(database), cityId);
  if (!previousTurnId) return createDefaultCriteria(city.id, plan);

  const previousTurn = await findTurnRow(database, userId, previousTurnId);
  if (!previousTurn) throw createNotFoundError('assistant turn', previousTurnId);
  return previousTurn.parsedCriteria;
}

async function buildContext(database: Database, currentCriteria: Criteria): Promise<CriteriaContext> {
  const cities = await listCityRows(database);
  const cityNames = cities.flatMap(({ name, formerNames }) => [name, ...formerNames]);
  const localityNames = await listLocalityNames(database, currentCriteria.cityId);
  return {
    locationNames: [...cityNames, ...localityNames.slice(0, MAX_CONTEXT_LOCALITY_COUNT)],
    currentCriteria,
  };
}

export async function interpretText(
  { database, llmClient }: Dependencies,
  text: string,
  baseCriteria: Criteria,
  signal: AbortSignal,
): Promise<Interpretation> {
  const context = await buildContext(database, baseCriteria);
  const statedCriteria = await llmClient
    .parseCriteria(text, context, signal)
    .catch(throwAssistantUnavailable);

  const cities = await listCityRows(database);
  const statedNames = listStatedLocations(statedCriteria);
  const [city, ...otherCities] = uniq(statedNames.flatMap((name) => matchCities(cities, name)));
  const cityId = city?.id ?? baseCriteria.cityId;
  const statedLocalities = statedNames.filter((name) => matchCities(cities, name).length === 0);
  const localities = resolveLocalities(await listLocalityNames(database, cityId), statedLocalities);

  return {
    criteria: refineCriteria(baseCriteria, { ...statedCriteria, cityId, localities }),
    notes: listAdjustmentNotes(statedCriteria, otherCities),
  };
}

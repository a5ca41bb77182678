import { difference } from 'es-toolkit';

import type { CityRow } from '../cities/city.schemas.js';
import type { Relaxation, SearchFilter } from '../search/search.schemas.js';
import { MAX_TEAM_SIZE, type SpaceType } from '../spaces/space.schemas.js';
import type { Criteria, StoredResult } from './assistant.schemas.js';

interface SearchOutcome {
  criteria: Criteria;
  cityName: string;
  /** The city's localities that have a live space. */
  localityNames: string[];
  results: StoredResult[];
  totalCount: number;
  relaxations: Relaxation[];
}

const NOUN_BY_TYPE: Record<SpaceType, string> = {
  coworking: 'coworking space',
  hot_desk: 'hot desk',
  private_office: 'cabin',
  managed_office: 'managed office',
  virtual_office: 'virtual office',
};

const ADVICE_BY_FILTER: Record<SearchFilter, string> = {
  budget: 'Try a different budget.',
  teamSize: 'Try a smaller team size.',
  localities: 'Try another area.',
  types: 'Try another type of space.',
  amenities: 'Try fewer amenities.',
  minRating: 'Try a lower rating.',
};

const disjunctionFormat = new Intl.ListFormat('en-IN', { type: 'disjunction' });

export function listAdjustmentNotes(statedTeamSize: number | null, skippedCities: CityRow[]): string[] {
  const notes: string[] = [];
  if (statedTeamSize !== null && statedTeamSize > MAX_TEAM_SIZE) {
    notes.push(`We searched for ${MAX_TEAM_SIZE} people, the largest team we cover.`);
  }
  if (skippedCities.length > 0) {
    const cityNames = disjunctionFormat.format(skippedCities.map(({ name }) => name));
    notes.push(`We search one city at a time, so ask again for ${cityNames}.`);
  }
  return notes;
}

function getSpaceNoun({ type: [firstType, secondType] }: Criteria): string {
  return firstType && !secondType ? NOUN_BY_TYPE[firstType] : 'space';
}

function describeMatches({ criteria, cityName, results, totalCount }: SearchOutcome): string {
  const noun = getSpaceNoun(criteria);
  const requirement = criteria.budgetMaxInr === undefined ? 'your search' : 'your budget';
  if (totalCount === 1) return `One ${noun} in ${cityName} fits ${requirement}.`;

  const sentence = `${totalCount.toLocaleString('en-IN')} ${noun}s in ${cityName} fit ${requirement}.`;
  return totalCount > results.length ? `${sentence} Here are the top ${results.length}.` : sentence;
}

function describeNoMatches({ criteria, cityName, relaxations: [relaxation] }: SearchOutcome): string {
  const advice = relaxation
    ? ADVICE_BY_FILTER[relaxation.filter]
    : 'Try another city or plan, or start a new search with fewer requirements.';
  return `No ${getSpaceNoun(criteria)}s in ${cityName} match all of that. ${advice}`;
}

export function buildTurnSummary(outcome: SearchOutcome): string {
  const { criteria, cityName, localityNames, totalCount } = outcome;
  const unknownNames = difference(criteria.localities, localityNames).map((name) => `“${name}”`);
  const sentences: string[] = [];

  if (unknownNames.length > 0) {
    const names = disjunctionFormat.format(unknownNames);
    sentences.push(`We couldn’t find ${names} among our cities or the areas we cover in ${cityName}.`);
  }
  if (totalCount > 0) sentences.push(describeMatches(outcome));
  else if (localityNames.length === 0)
    sentences.push(`We have no spaces in ${cityName} yet. Try another city.`);
  else if (unknownNames.length === 0) sentences.push(describeNoMatches(outcome));
  return sentences.join(' ');
}

import { formatCount } from '../../utils/number.js';
import type { Relaxation, SearchFilter } from '../search/search.schemas.js';
import type { SpaceType } from '../spaces/space.schemas.js';
import type { Criteria, StoredResult } from './assistant.schemas.js';
import { listUnknownNameNotes } from './notes.js';

interface SearchOutcome {
  criteria: Criteria;
  cityName: string;
  /** The city's localities that have a live space. */
  localityNames: string[];
  /** The entries of `criteria.localities` that are not in `localityNames`. */
  unknownNames: string[];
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

function getSpaceNoun({ type: [firstType, secondType] }: Criteria): string {
  return firstType && !secondType ? NOUN_BY_TYPE[firstType] : 'space';
}

function describeMatches({ criteria, cityName, results, totalCount }: SearchOutcome): string {
  const noun = getSpaceNoun(criteria);
  const requirement = criteria.budgetMaxInr === undefined ? 'your search' : 'your budget';
  if (totalCount === 1) return `One ${noun} in ${cityName} fits ${requirement}.`;

  const sentence = `${formatCount(totalCount, noun)} in ${cityName} fit ${requirement}.`;
  return totalCount > results.length ? `${sentence} Here are the top ${results.length}.` : sentence;
}

function describeNoMatches({ criteria, cityName, relaxations: [relaxation] }: SearchOutcome): string {
  const advice = relaxation
    ? ADVICE_BY_FILTER[relaxation.filter]
    : 'Try another city or plan, or start a new search with fewer requirements.';
  return `No ${getSpaceNoun(criteria)}s in ${cityName} match all of that. ${advice}`;
}

export function listOutcomeSentences(outcome: SearchOutcome): string[] {
  const { cityName, localityNames, unknownNames, totalCount } = outcome;
  const unknownNameNotes = listUnknownNameNotes(unknownNames, cityName);

  if (totalCount > 0) return [...unknownNameNotes, describeMatches(outcome)];
  if (localityNames.length === 0) {
    return [...unknownNameNotes, `We have no spaces in ${cityName} yet. Try another city.`];
  }
  return unknownNames.length > 0 ? unknownNameNotes : [describeNoMatches(outcome)];
}

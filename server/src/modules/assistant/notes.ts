import type { StatedCriteria } from '../../gateways/llmClient.js';
import type { CityRow } from '../cities/city.schemas.js';
import { MAX_TEAM_SIZE } from '../spaces/space.schemas.js';
import type { CityCoverage } from './coverage.repository.js';
import { matchLocalities } from './locations.js';

const MAX_SUGGESTION_COUNT = 3;

const disjunctionFormat = new Intl.ListFormat('en-IN', { type: 'disjunction' });

/** Returns a sentence for each way in which the search differs from what the message asked for. */
export function listAdjustmentNotes(statedCriteria: StatedCriteria, skippedCities: CityRow[]): string[] {
  const hasCriterion = Object.values(statedCriteria).flat().some(Boolean);
  if (!hasCriterion) return ['Your message didn’t change the search. Try a team size, budget or area.'];

  const notes: string[] = [];
  if (statedCriteria.teamSize !== null && statedCriteria.teamSize > MAX_TEAM_SIZE) {
    notes.push(`We searched for ${MAX_TEAM_SIZE} people, the largest team we cover.`);
  }
  if (skippedCities.length > 0) {
    const cityNames = disjunctionFormat.format(skippedCities.map(({ name }) => name));
    notes.push(`We search one city at a time, so ask again for ${cityNames}.`);
  }
  return notes;
}

export function listUnknownNameNotes(unknownNames: string[], cityName: string): string[] {
  if (unknownNames.length === 0) return [];
  const names = disjunctionFormat.format(unknownNames.map((name) => `“${name}”`));
  return [`We couldn’t find ${names} among our cities or the areas we cover in ${cityName}.`];
}

/** A hint, not a change of city, because the user's own city can have an unlisted MG Road or Sector 18. */
export function listOtherCityHints(unknownNames: string[], coverage: CityCoverage[]): string[] {
  const suggestions = coverage.flatMap(({ cityName, localityNames }) =>
    unknownNames
      .flatMap((name) => matchLocalities(localityNames, name))
      .map((locality) => `“${locality}, ${cityName}”`),
  );
  if (suggestions.length === 0) return [];
  return [`Try asking for ${disjunctionFormat.format(suggestions.slice(0, MAX_SUGGESTION_COUNT))}.`];
}

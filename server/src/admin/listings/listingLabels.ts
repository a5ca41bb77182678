import type { SpaceStatus } from '../../db/schema.js';
import type { CityRow } from '../../modules/cities/city.schemas.js';
import type { BadgeProps } from '../components/Badge.js';
import type { Choices } from '../components/fields.js';

export const STATUS_BADGES: Record<SpaceStatus, BadgeProps> = {
  draft: { tone: 'warning', label: 'Draft' },
  live: { tone: 'success', label: 'Live' },
  paused: { tone: 'neutral', label: 'Paused' },
};

export function buildCityChoices(cities: readonly CityRow[]): Choices {
  return Object.fromEntries(cities.map(({ id, name }) => [id, name]));
}

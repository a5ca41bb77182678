import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { MIN_TEAM_SIZE } from '@/utils/search/searchFilters';
import { joinLabels } from '@/utils/text';

export function getPlanLabel(plan: Schema<'Plan'>): string {
  return i18n.t(`discovery.plans.${plan}`);
}

export function getSpaceTypeLabel(type: Schema<'SpaceType'>): string {
  return i18n.t(`discovery.spaceTypes.${type}`);
}

export function getAmenityLabel(amenity: Schema<'Amenity'>): string {
  return i18n.t(`discovery.amenities.${amenity}`);
}

export function formatPeopleCount(count: number): string {
  return i18n.t('discovery.peopleCount', { count });
}

export function formatSpaceCount(count: number): string {
  return i18n.t('discovery.spaceCount', { count });
}

/** Such as "12 spaces for 6". The default `teamSize` is omitted. */
export function formatSpaceCountForTeam(count: number, teamSize: number): string {
  const spaceCount = formatSpaceCount(count);
  if (teamSize === MIN_TEAM_SIZE) return spaceCount;
  return i18n.t('discovery.spaceCountForTeam', { spaceCount, teamSize });
}

export function formatDistance({
  distanceKm,
  isDistanceFromCentre,
}: Pick<Schema<'SpaceSummary'>, 'distanceKm' | 'isDistanceFromCentre'>): string {
  const distance = distanceKm.toFixed(1);
  return i18n.t(isDistanceFromCentre ? 'discovery.distanceFromCentre' : 'discovery.distance', { distance });
}

export function formatTypeAndLocality({ type, locality }: Schema<'SpaceSummary'>): string {
  return joinLabels([getSpaceTypeLabel(type), locality]);
}

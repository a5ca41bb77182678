import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';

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

export function formatDistance({
  distanceKm,
  isDistanceFromCentre,
}: Pick<Schema<'SpaceSummary'>, 'distanceKm' | 'isDistanceFromCentre'>): string {
  const distance = distanceKm.toFixed(1);
  return i18n.t(isDistanceFromCentre ? 'discovery.distanceFromCentre' : 'discovery.distance', { distance });
}

export function joinLabels(labels: string[]): string {
  return labels.join(' · ');
}

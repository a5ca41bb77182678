import type { Schema } from '@/api/types';

export function formatAddress({
  addressLine,
  locality,
}: Pick<Schema<'SpaceDetail'>, 'addressLine' | 'locality'>): string {
  const includesLocality = addressLine.toLowerCase().includes(locality.toLowerCase());
  return includesLocality ? addressLine : `${addressLine}, ${locality}`;
}

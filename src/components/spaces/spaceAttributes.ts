import type { Schema } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';

export const PLANS: Schema<'Plan'>[] = ['day', 'monthly'];

export const SPACE_TYPES: Schema<'SpaceType'>[] = [
  'coworking',
  'hot_desk',
  'private_office',
  'managed_office',
  'virtual_office',
];

export const SPACE_TYPE_ICONS: Record<Schema<'SpaceType'>, IconName> = {
  coworking: 'people-outline',
  hot_desk: 'laptop-outline',
  private_office: 'key-outline',
  managed_office: 'business-outline',
  virtual_office: 'mail-outline',
};

/** In display order: the amenities that differ most between spaces come first. */
export const AMENITIES: Schema<'Amenity'>[] = [
  'near_metro',
  'parking',
  'access_24x7',
  'meeting_rooms',
  'power_backup',
  'wifi',
  'air_conditioning',
  'tea_coffee',
  'cafeteria',
  'phone_booths',
  'printing',
  'reception',
  'lockers',
  'mail_handling',
  'gst_registration',
];

export const AMENITY_ICONS: Record<Schema<'Amenity'>, IconName> = {
  near_metro: 'train-outline',
  parking: 'car-outline',
  access_24x7: 'time-outline',
  meeting_rooms: 'easel-outline',
  power_backup: 'flash-outline',
  wifi: 'wifi-outline',
  air_conditioning: 'snow-outline',
  tea_coffee: 'cafe-outline',
  cafeteria: 'restaurant-outline',
  phone_booths: 'call-outline',
  printing: 'print-outline',
  reception: 'person-outline',
  lockers: 'lock-closed-outline',
  mail_handling: 'mail-outline',
  gst_registration: 'document-text-outline',
};

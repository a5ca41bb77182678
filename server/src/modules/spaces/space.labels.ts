import type { Amenity, SpaceType } from './space.schemas.js';

export const SPACE_TYPE_LABELS: Record<SpaceType, string> = {
  coworking: 'Coworking',
  hot_desk: 'Hot desk',
  private_office: 'Private cabin',
  managed_office: 'Managed office',
  virtual_office: 'Virtual office',
};

export const AMENITY_LABELS: Record<Amenity, string> = {
  wifi: 'High-speed Wi-Fi',
  power_backup: 'Power backup',
  near_metro: 'Near metro',
  meeting_rooms: 'Meeting rooms',
  tea_coffee: 'Tea and coffee',
  parking: 'Parking',
  access_24x7: '24×7 access',
  air_conditioning: 'Air conditioning',
  printing: 'Printing',
  reception: 'Reception',
  lockers: 'Lockers',
  phone_booths: 'Phone booths',
  cafeteria: 'Cafeteria',
  mail_handling: 'Mail handling',
  gst_registration: 'GST registration',
};

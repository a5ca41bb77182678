import type { Faker } from '@faker-js/faker';
import { without } from 'es-toolkit';
import type { Insertable } from 'kysely';

import type { PlanOptions, Spaces } from '../../src/db/schema.js';
import { type Amenity, amenitySchema, type SpaceType } from '../../src/modules/spaces/space.schemas.js';
import type { SeedCity } from './cities.js';
import { getPhotoUrls, type PhotoUrls } from './photos.js';
import { getSpaceName } from './spaceNames.js';
import { type OptionTemplate, SPACE_PROFILES } from './spaceProfiles.js';

export interface SpacePosition {
  city: SeedCity;
  operatorId: string;
  spaceIndex: number;
  indexInCity: number;
}

interface GeneratedSpace {
  space: Insertable<Spaces> & { id: string };
  planOptions: Insertable<PlanOptions>[];
}

const TYPE_CYCLE: SpaceType[] = [
  'coworking',
  'private_office',
  'hot_desk',
  'coworking',
  'managed_office',
  'private_office',
  'virtual_office',
  'hot_desk',
  'coworking',
  'private_office',
];
const GALLERY_IMAGES = [
  'lounge-01',
  'lounge-02',
  'lounge-03',
  'meeting-room-01',
  'meeting-room-02',
  'cafe-01',
  'reception-01',
  'reception-02',
];
const OPENING_HOURS = [
  '8 am – 10 pm, Mon to Sat',
  '9 am – 8 pm, Mon to Sat',
  '9 am – 7 pm, Mon to Fri',
  '7 am – 11 pm, every day',
];
const BASIC_AMENITIES: Amenity[] = ['wifi', 'power_backup'];
const ADDRESS_AMENITIES: Amenity[] = ['mail_handling', 'gst_registration'];
const OPTIONAL_AMENITIES = without(amenitySchema.options, ...BASIC_AMENITIES, ...ADDRESS_AMENITIES);
const VIRTUAL_OFFICE_AMENITIES: Amenity[] = ['meeting_rooms', 'reception', ...ADDRESS_AMENITIES];

export function getListingCode(spaceIndex: number): string {
  return `SAMPLE-${spaceIndex + 1}`;
}

export function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no entry for index ${index}`);
  return item;
}

/** From 0 (cheapest) to 1. Each city's first cabin is its cheapest, so that small budgets always find one. */
function generatePriceLevel(faker: Faker, indexInCity: number): number {
  return indexInCity === TYPE_CYCLE.indexOf('private_office') ? 0 : faker.number.float();
}

/** A city's first spaces give each locality one. After them, higher prices go to more expensive localities. */
function generateLocalityIndex(
  faker: Faker,
  { city, indexInCity }: SpacePosition,
  priceLevel: number,
): number {
  const localityCount = city.localities.length;
  const localityLevel = (0.6 * (1 - priceLevel) + 0.4 * faker.number.float()) ** 1.3;
  return indexInCity < localityCount
    ? localityCount - 1 - indexInCity
    : Math.floor(localityLevel * localityCount);
}

function calculateOptionPrice(option: OptionTemplate, city: SeedCity, priceLevel: number): number {
  const { min, max } = option.seatPriceInr;
  const seatPriceInr = min + (max - min) * city.priceFactor * priceLevel ** 1.6;
  const stepInr = option.plan === 'day' ? 50 : 100;
  return Math.round(seatPriceInr / stepInr) * stepInr * option.seats;
}

function generateAmenities(faker: Faker, type: SpaceType, city: SeedCity): Amenity[] {
  if (type === 'virtual_office') return VIRTUAL_OFFICE_AMENITIES;
  const possibleAmenities = OPTIONAL_AMENITIES.filter((amenity) => city.hasMetro || amenity !== 'near_metro');
  return [...BASIC_AMENITIES, ...possibleAmenities.filter(() => faker.datatype.boolean(0.55))];
}

function generateImageNames(faker: Faker, type: SpaceType): string[] {
  const { coverImages } = SPACE_PROFILES[type];
  const otherImages = GALLERY_IMAGES.filter((imageName) => !coverImages.includes(imageName));
  return [
    faker.helpers.arrayElement(coverImages),
    ...faker.helpers.arrayElements(otherImages, { min: 2, max: 4 }),
  ];
}

export function generateSpace(faker: Faker, position: SpacePosition, photoUrls: PhotoUrls): GeneratedSpace {
  const { city, operatorId, spaceIndex, indexInCity } = position;
  const id = faker.string.uuid();
  const type = getCyclicItem(TYPE_CYCLE, indexInCity);
  const profile = SPACE_PROFILES[type];
  const priceLevel = generatePriceLevel(faker, indexInCity);
  const locality = getCyclicItem(city.localities, generateLocalityIndex(faker, position, priceLevel));
  const amenities = generateAmenities(faker, type, city);
  const gstIncluded = faker.datatype.boolean(0.25);

  return {
    space: {
      id,
      operatorId,
      listingCode: getListingCode(spaceIndex),
      cityId: city.cityId,
      locality: locality.name,
      name: getSpaceName(spaceIndex),
      type,
      addressLine: `${faker.number.int({ min: 2, max: 180 })}, ${locality.street}`,
      lat: Number((locality.lat + faker.number.float({ min: -0.008, max: 0.008 })).toFixed(5)),
      lon: Number((locality.lon + faker.number.float({ min: -0.008, max: 0.008 })).toFixed(5)),
      photos: getPhotoUrls(photoUrls, generateImageNames(faker, type)),
      amenities,
      capacityMax: faker.number.int(profile.capacity),
      hours: amenities.includes('access_24x7')
        ? '24 hours, every day'
        : faker.helpers.arrayElement(OPENING_HOURS),
      status: 'live',
      medianReplyHours: faker.helpers.arrayElement([null, null, 0.5, 1, 2, 3, 5, 8]),
    },
    planOptions: profile.options
      .filter((option) => faker.datatype.boolean(option.probability))
      .map((option) => ({
        id: faker.string.uuid(),
        spaceId: id,
        plan: option.plan,
        label: option.label,
        seats: option.seats,
        priceInr: calculateOptionPrice(option, city, priceLevel),
        gstIncluded,
      })),
  };
}

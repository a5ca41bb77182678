import cities from './cities.json' with { type: 'json' };

export interface SeedCity {
  cityId: string;
  /** The city's share of the catalogue. */
  sharePercent: number;
  /** How far up each price range the city reaches; prime Mumbai and Delhi go beyond it. */
  priceFactor: number;
  hasMetro: boolean;
  /** Most expensive first. */
  localities: { name: string; street: string; lat: number; lon: number }[];
}

export const SEED_CITIES: SeedCity[] = cities;

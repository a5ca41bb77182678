import { screen } from '@testing-library/react-native';

import type { Schema } from '@/api/types';

import { buildSpace } from '../../dev/mock-api/records/discovery';
import { mockApi } from './mockApi';
import { renderScreen } from './renderApp';

/** Replaces the mock catalogue with one space. */
export function createSpace(overrides: Partial<Schema<'SpaceDetail'>> = {}) {
  const space = buildSpace(overrides);
  mockApi.records.spaces = [space];
  return space;
}

export function addSpace(overrides: Partial<Schema<'SpaceDetail'>> = {}) {
  const space = buildSpace(overrides);
  mockApi.records.spaces.push(space);
  return space;
}

export async function renderSpaceDetail(
  overrides: Partial<Schema<'SpaceDetail'>> = {},
  user?: Schema<'User'>,
) {
  const space = createSpace(overrides);
  const { services } = await renderScreen('SpaceDetail', { params: { spaceId: space.id }, user });
  await screen.findByRole('heading', { name: 'Reviews' });
  return { space, services };
}

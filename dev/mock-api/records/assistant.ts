import { randomUUID } from 'node:crypto';

import type { Schema } from '@/api/types';

import { buildSpace } from './discovery';

export interface AssistantRecords {
  /** Newest first. */
  assistantTurns: Schema<'AssistantTurn'>[];
  /** Overrides for the turn that answers each request. */
  assistantReply: Partial<Schema<'AssistantTurn'>>;
  remainingTurnCount: number;
}

export function buildResult(overrides: Partial<Schema<'AssistantResult'>> = {}): Schema<'AssistantResult'> {
  const { space = buildSpace() } = overrides;
  return {
    spaceId: space.id,
    space,
    verdict: 'best',
    reason: 'Rated 4.8 and close to the metro.',
    ...overrides,
  };
}

export function buildCriteria(
  overrides: Partial<Schema<'AssistantCriteria'>> = {},
): Schema<'AssistantCriteria'> {
  return {
    cityId: 'bengaluru',
    localities: [],
    type: [],
    plan: 'monthly',
    teamSize: 1,
    isBudgetScaledByTeamSize: false,
    amenities: [],
    nearTransit: false,
    ...overrides,
  };
}

export function buildTurn(overrides: Partial<Schema<'AssistantTurn'>> = {}): Schema<'AssistantTurn'> {
  return {
    id: randomUUID(),
    isFollowUp: false,
    input: 'A desk near the metro',
    inputMode: 'text',
    parsedCriteria: buildCriteria(),
    cityName: 'Bengaluru',
    searchedTypes: ['coworking', 'hot_desk', 'private_office', 'managed_office'],
    summary: 'One space in Bengaluru fits your search.',
    results: [buildResult()],
    relaxations: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createAssistantRecords(): AssistantRecords {
  return { assistantTurns: [], assistantReply: {}, remainingTurnCount: 30 };
}

import type { AudioClip } from '@/platform';

import { apiClient } from './client';
import type { QueryParams, RequestBody, Schema } from './types';

type TextTurnBody = RequestBody<'/assistant', 'post'>;

export type TurnContext = Pick<TextTurnBody, 'cityId' | 'plan' | 'previousTurnId'>;

export async function createTextTurn(body: TextTurnBody): Promise<Schema<'AssistantTurn'>> {
  const { data } = await apiClient.post<Schema<'AssistantTurn'>>('/assistant', body);
  return data;
}

export async function createVoiceTurn(
  clip: AudioClip,
  context: TurnContext,
): Promise<Schema<'AssistantTurn'>> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(context)) {
    if (value) formData.append(name, value);
  }
  clip.appendTo(formData, 'audio');

  const { data } = await apiClient.postForm<Schema<'AssistantTurn'>>('/assistant', formData);
  return data;
}

export async function listTurns(
  params: QueryParams<'/assistant/turns'>,
): Promise<Schema<'AssistantTurnPage'>> {
  const { data } = await apiClient.get<Schema<'AssistantTurnPage'>>('/assistant/turns', { params });
  return data;
}

export async function getRemainingTurnCount(): Promise<number> {
  const { data } = await apiClient.get<Schema<'AssistantQuota'>>('/assistant/quota');
  return data.remainingTurnCount;
}

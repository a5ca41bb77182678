import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { createTextTurn, createVoiceTurn, type TurnContext } from '@/api/assistant.api';
import type { Schema } from '@/api/types';
import type { AudioClip } from '@/platform';
import { continueSearch, useTurnContext } from '@/store/assistant.store';
import { appendToDraft } from '@/store/draft.store';
import { getAccountId } from '@/store/session.store';

import { cacheNewTurn, invalidateAssistantQueries } from './useAssistantTurns';

export const ASSISTANT_DRAFT_KEY = 'assistant';

export type AssistantRequest =
  | { inputMode: 'text'; text: string; relaxedFilter?: Schema<'SearchFilter'>; previousTurnId?: string }
  | { inputMode: 'voice'; clip: AudioClip };

export type SendRequest = (request: AssistantRequest) => void;

interface TurnVariables {
  request: AssistantRequest;
  context: TurnContext;
  accountId: string | null;
}

export interface AskAssistant {
  sendRequest: SendRequest;
  pendingRequest: AssistantRequest | undefined;
  failure: { request: AssistantRequest; error: Error } | undefined;
  clearFailure: () => void;
}

function createTurn({ request, context }: TurnVariables): Promise<Schema<'AssistantTurn'>> {
  if (request.inputMode === 'voice') return createVoiceTurn(request.clip, context);
  const { inputMode, ...body } = request;
  return createTextTurn({ ...context, ...body });
}

function showTurn(turn: Schema<'AssistantTurn'>, { context }: TurnVariables): void {
  cacheNewTurn(turn);
  continueSearch(turn, context);
  AccessibilityInfo.announceForAccessibility(turn.summary);
}

function restoreDraft(_error: Error, { request, accountId }: TurnVariables): void {
  // A request can fail after its account has signed out.
  if (accountId !== getAccountId()) return;
  // A relaxation's text is a button label, and that button is still on the screen.
  if (request.inputMode === 'voice' || request.relaxedFilter) return;
  appendToDraft(ASSISTANT_DRAFT_KEY, request.text);
}

export function useAskAssistant(): AskAssistant {
  const context = useTurnContext();
  const mutation = useMutation({
    mutationFn: createTurn,
    onSuccess: showTurn,
    onError: restoreDraft,
    onSettled: invalidateAssistantQueries,
  });

  // A clip is retained only while it is being sent or can be retried.
  const unansweredRequest = mutation.isSuccess ? undefined : mutation.variables?.request;
  const retainedClip = unansweredRequest?.inputMode === 'voice' ? unansweredRequest.clip : undefined;
  useEffect(() => () => retainedClip?.discard(), [retainedClip]);

  function sendRequest(request: AssistantRequest): void {
    Keyboard.dismiss();
    mutation.mutate({ request, context, accountId: getAccountId() });
  }

  return {
    sendRequest,
    pendingRequest: mutation.isPending ? mutation.variables.request : undefined,
    failure: mutation.isError ? { request: mutation.variables.request, error: mutation.error } : undefined,
    clearFailure: mutation.reset,
  };
}

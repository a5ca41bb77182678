import type { Schema } from '@/api/types';
import type { SendRequest } from '@/hooks/assistant/useAskAssistant';

export interface AskProps {
  canAsk: boolean;
  onAsk: SendRequest;
}

export interface TurnProps extends AskProps {
  turn: Schema<'AssistantTurn'>;
}

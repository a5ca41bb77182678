import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { CodeEntry } from '@/api/auth.api';
import { parseIdentifier, removeCountryCode, type IdentityKind } from '@/utils/account/identifier';

export interface CodeActions {
  requestCode: (identifier: string) => Promise<void>;
  verifyCode: (entry: CodeEntry) => Promise<void>;
}

export interface IdentifierStep {
  actions: CodeActions;
  kind: IdentityKind;
  text: string;
  isInvalid: boolean;
  isSending: boolean;
  sendError: Error | null;
  /** The normalised identifier that a code was sent to, or null while the step is incomplete. */
  recipient: string | null;
  changeKind: (kind: IdentityKind) => void;
  changeText: (text: string) => void;
  sendCode: () => void;
  /** Clears `recipient` and the errors, and keeps the text. */
  resetStep: () => void;
}

/** The first step of verifying an identifier. Its state outlives the form, for "Change number". */
export function useIdentifierStep(initialKind: IdentityKind, actions: CodeActions): IdentifierStep {
  const [kind, setKind] = useState(initialKind);
  const [textByKind, setTextByKind] = useState({ phone: '', email: '' });
  const [isInvalid, setIsInvalid] = useState(false);
  const sendMutation = useMutation({ mutationFn: actions.requestCode });

  function resetStep(): void {
    setIsInvalid(false);
    sendMutation.reset();
  }

  function changeKind(nextKind: IdentityKind): void {
    setKind(nextKind);
    resetStep();
  }

  function changeText(text: string): void {
    setTextByKind({ ...textByKind, [kind]: kind === 'phone' ? removeCountryCode(text) : text });
    resetStep();
  }

  function sendCode(): void {
    const identifier = parseIdentifier(kind, textByKind[kind]);
    if (identifier === null) setIsInvalid(true);
    else if (!sendMutation.isPending) sendMutation.mutate(identifier);
  }

  return {
    actions,
    kind,
    text: textByKind[kind],
    isInvalid,
    isSending: sendMutation.isPending,
    sendError: sendMutation.error,
    recipient: sendMutation.isSuccess ? sendMutation.variables : null,
    changeKind,
    changeText,
    sendCode,
    resetStep,
  };
}

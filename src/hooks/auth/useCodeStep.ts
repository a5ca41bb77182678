import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import { hasErrorCode } from '@/api/errors';
import { i18n } from '@/i18n';
import { CODE_LENGTH, parseCodeInput } from '@/utils/account/oneTimeCode';

import type { CodeActions } from './useIdentifierStep';

interface CodeStep {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isVerified: boolean;
  resendCount: number;
  resendMutation: UseMutationResult<void, Error, void>;
  /** Submits the code once `text` completes it. */
  changeText: (text: string) => void;
  submitCode: () => void;
}

export function useCodeStep(identifier: string, { requestCode, verifyCode }: CodeActions): CodeStep {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [resendCount, setResendCount] = useState(0);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: verifyCode,
    onError: (error) => {
      setErrorMessage(getErrorMessage(error));
      // After any other failure the same code can be submitted again.
      if (hasErrorCode(error, 'invalid_code', 'code_attempts_exhausted')) setCode('');
    },
  });

  function changeText(text: string): void {
    if (isPending || isSuccess) return;
    const nextCode = parseCodeInput(text, code);
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) mutate({ identifier, code: nextCode });
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) changeText(code);
    else setErrorMessage(i18n.t('auth.code.incomplete'));
  }

  const resendMutation = useMutation({
    mutationFn: () => requestCode(identifier),
    onSuccess: () => {
      changeText('');
      setResendCount(resendCount + 1);
    },
  });

  return {
    code,
    errorMessage,
    isVerifying: isPending,
    isVerified: isSuccess,
    resendCount,
    resendMutation,
    changeText,
    submitCode,
  };
}

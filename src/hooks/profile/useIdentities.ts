import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CodeEntry } from '@/api/auth.api';
import type { Schema } from '@/api/types';
import { addIdentity, removeIdentity, requestIdentityCode } from '@/api/user.api';
import { useIdentifierStep, type IdentifierStep } from '@/hooks/auth/useIdentifierStep';
import { i18n } from '@/i18n';
import { showToast } from '@/store/toast.store';
import type { IdentityKind } from '@/utils/account/identifier';

import { storeChangedUser } from './useProfile';

async function verifyNewIdentity(entry: CodeEntry): Promise<void> {
  await storeChangedUser(await addIdentity(entry));
  showToast({ message: i18n.t('profile.identities.added') });
}

export function useAddIdentity(kind: IdentityKind): IdentifierStep {
  return useIdentifierStep(kind, { requestCode: requestIdentityCode, verifyCode: verifyNewIdentity });
}

export function useRemoveIdentity(): UseMutationResult<Schema<'User'>, Error, string> {
  return useMutation({ mutationFn: removeIdentity, onSuccess: storeChangedUser });
}

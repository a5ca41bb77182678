import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { createEnquiry, type NewEnquiry } from '@/api/enquiry.api';
import { hasErrorCode } from '@/api/errors';
import type { Schema } from '@/api/types';
import { invalidateCurrentUser } from '@/hooks/profile/useProfile';
import { invalidateSpace } from '@/hooks/spaces/spaceKeys';

import { cacheChangedEnquiry } from './useEnquiry';

export function useCreateEnquiry(): UseMutationResult<Schema<'Enquiry'>, Error, NewEnquiry> {
  const lastAttemptRef = useRef<{ contentHash: string; idempotencyKey: string }>(null);

  /** A retry of the same content reuses its key, so that it cannot create a second enquiry. */
  function getIdempotencyKey(newEnquiry: NewEnquiry): string {
    const contentHash = hashKey([newEnquiry]);
    if (lastAttemptRef.current?.contentHash !== contentHash) {
      lastAttemptRef.current = { contentHash, idempotencyKey: randomUUID() };
    }
    return lastAttemptRef.current.idempotencyKey;
  }

  return useMutation({
    mutationFn: (newEnquiry) => createEnquiry(newEnquiry, getIdempotencyKey(newEnquiry)),
    onSuccess: (enquiry) => {
      cacheChangedEnquiry(enquiry);
      // The server fills an empty profile from the contact details.
      void invalidateCurrentUser();
    },
    onError: (error, { spaceId }) => {
      if (hasErrorCode(error, 'space_unavailable', 'plan_option_unavailable')) void invalidateSpace(spaceId);
    },
  });
}

import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { markThreadRead } from '@/api/enquiry.api';
import { hasErrorCode } from '@/api/errors';
import type { Schema } from '@/api/types';

import { invalidateEnquiries } from './enquiryKeys';
import { useIsOffline } from './useIsOffline';

const MAX_RETRY_COUNT = 3;

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Moves the read cursor to `displayedSequence` while the thread is on screen in an active app. */
export function useMarkThreadRead({ id, readSequence }: Schema<'Enquiry'>, displayedSequence: number): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isOffline = useIsOffline();

  const { mutate } = useMutation({
    mutationFn: (sequence: number) => markThreadRead(id, sequence),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'timeout', 'unreachable'),
    onSuccess: () => invalidateEnquiries(id),
  });

  const shouldMarkRead = isScreenFocused && isAppActive && !isOffline && displayedSequence > readSequence;
  useEffect(() => {
    if (shouldMarkRead) mutate(displayedSequence);
  }, [shouldMarkRead, displayedSequence, mutate]);
}

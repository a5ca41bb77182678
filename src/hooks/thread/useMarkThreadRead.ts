import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import { markThreadRead } from '@/api/message.api';
import type { Schema } from '@/api/types';
import { useIsAppActive } from '@/hooks/app/useAppFocus';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { invalidateEnquiries } from '@/hooks/enquiries/enquiryKeys';

const MAX_RETRY_COUNT = 3;

/** Moves the read cursor to `displayedSequence` while the thread is on screen in an active app. */
export function useMarkThreadRead({ id, readSequence }: Schema<'Enquiry'>, displayedSequence: number): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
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

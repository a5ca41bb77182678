import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import type { Schema } from '@/api/types';
import type { ThreadRow } from '@/utils/enquiries/threadRows';

import { OperatorThreadHeader } from './OperatorThreadHeader';
import { ReadOnlyThreadBar } from './ReadOnlyThreadBar';
import { SeekerThreadHeader } from './SeekerThreadHeader';
import { ThreadBanner } from './ThreadBanner';
import { ThreadComposer } from './ThreadComposer';
import { ThreadList } from './ThreadList';

export function Thread({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const listRef = useRef<FlatList<ThreadRow>>(null);

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {enquiry.viewerRole === 'seeker' ? (
        <SeekerThreadHeader enquiry={enquiry} />
      ) : (
        <OperatorThreadHeader enquiry={enquiry} />
      )}
      <ThreadBanner enquiry={enquiry} />
      <ThreadList listRef={listRef} enquiry={enquiry} />
      {enquiry.allowedActions.canSend ? (
        <ThreadComposer enquiry={enquiry} onSend={scrollToNewest} />
      ) : (
        <ReadOnlyThreadBar enquiry={enquiry} />
      )}
    </>
  );
}

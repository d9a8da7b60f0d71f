import { useEffect, useMemo } from 'react';

import { useIsOnline } from '../../../api/connectivity';
import { useTimeline } from '../../contacts/hooks';
import { buildTranscriptRows } from '../transcript';
import { useMessages } from './messages';

const INLINE_EVENT_TYPES = ['comment', 'freebie_opened', 'order'];

/** Pages `timeline` until it covers `loadedSince`, or to its end if that is null. */
function useTimelineCoverage(timeline, loadedSince) {
  const isOnline = useIsOnline();
  const { data, hasNextPage, isFetchingNextPage, nextPageError, fetchNextPage } = timeline;
  const needsNextPage =
    hasNextPage && (!loadedSince || Date.parse(data.at(-1)?.at) > Date.parse(loadedSince));

  useEffect(() => {
    if (needsNextPage && isOnline && !isFetchingNextPage && !nextPageError) {
      fetchNextPage();
    }
  }, [needsNextPage, isOnline, isFetchingNextPage, nextPageError, fetchNextPage]);
}

/** The live list of a conversation's messages, whose `data` is `buildTranscriptRows` rows. */
export function useTranscript({ id, contactId }) {
  const { data: messages, outboxMessages, ...list } = useMessages(id);
  const timeline = useTimeline(contactId, INLINE_EVENT_TYPES);
  const loadedSince = list.hasNextPage ? messages.at(-1)?.sentAt : null;
  useTimelineCoverage(timeline, loadedSince);

  // Events that arrived after the first render would shift the messages.
  const isTimelineLoading = !timeline.data && !timeline.error && !timeline.isPaused;
  const rows = useMemo(
    () =>
      buildTranscriptRows({
        messages: [...(messages ?? []), ...outboxMessages],
        events: timeline.data ?? [],
        loadedSince,
      }),
    [messages, outboxMessages, timeline.data, loadedSince],
  );

  return { ...list, data: messages && !isTimelineLoading ? rows : undefined };
}

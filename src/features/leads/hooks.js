import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { EMBEDDED_CONTACT } from '../../realtime/embeddedContact';
import { compareNewestFirst } from '../../realtime/listRows';
import { useLiveList } from '../../realtime/useLiveList';
import { fetchLeads, fetchTags } from './api';
import { matchesLeadFilter } from './leadFilter';

const EMBEDDED_CONTACT_ACTIVITY = {
  ...EMBEDDED_CONTACT,
  merge: (lead, contact) => ({
    ...EMBEDDED_CONTACT.merge(lead, contact),
    tags: contact.tags,
    lastEvent: contact.lastEvent,
  }),
};

/** The live list of the leads in `stageId` that match `filter`, the latest arrival first. */
export function useLeads(stageId, filter) {
  return useLiveList({
    queryKey: createQueryKey('leads', stageId, filter),
    fetchPage: (params, signal) => fetchLeads({ stageId, ...filter, ...params }, signal),
    events: ['lead.moved'],
    // The optimistic move of a contact's `lead` has no `contact`; the next fetch adds that row.
    matches: (lead) =>
      lead.stageId === stageId && Boolean(lead.contact) && matchesLeadFilter(lead, filter),
    compare: compareNewestFirst('stageChangedAt'),
    embedded: [EMBEDDED_CONTACT_ACTIVITY],
    invalidateOn: filter.tag ? ['contact.updated'] : [],
    subscribed: useIsFocused(),
  });
}

const selectTagNames = ({ items }) => items.map((tag) => tag.name);

/** The names of the workspace's tags that contain `searchText`, the most used first. */
export function useTagNames(searchText) {
  return useQuery({
    queryKey: createQueryKey('tagNames', searchText),
    queryFn: ({ signal }) => fetchTags(searchText, signal),
    select: selectTagNames,
    staleTime: 0,
    placeholderData: keepPreviousData,
    meta: { persist: searchText === '' },
  });
}

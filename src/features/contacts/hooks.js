import { createQueryKey } from '../../api/queryKeys';
import { compareNewestFirst } from '../../realtime/listRows';
import { useLiveList } from '../../realtime/useLiveList';
import { mergeEventIntoRow, useLiveRow } from '../../realtime/useLiveRow';
import { fetchContact, fetchTimeline } from './api';

const compareEvents = compareNewestFirst('at');

function applyLeadEvent(contact, { item }) {
  // An optimistic move of a contact's `lead` has no `contactId`.
  if (!item || (item.id !== contact.lead?.id && item.contactId !== contact.id)) {
    return contact;
  }
  const { id, stageId, source, keyword, createdAt, stageChangedAt } = item;
  return { ...contact, lead: { id, stageId, source, keyword, createdAt, stageChangedAt } };
}

/** The live contact as `data`, which is null once the contact is deleted or merged away. */
export function useContact(contactId) {
  return useLiveRow({
    queryKey: createQueryKey('contact', contactId),
    fetchRow: (signal) => fetchContact(contactId, signal),
    on: { 'contact.updated': mergeEventIntoRow, 'lead.moved': applyLeadEvent },
  });
}

/** The live list of a contact's events, newest first. Empty `types` match every event. */
export function useTimeline(contactId, types) {
  const type = types.join(',') || undefined;

  return useLiveList({
    queryKey: createQueryKey('timeline', contactId, types),
    fetchPage: (params, signal) => fetchTimeline(contactId, { type, ...params }, signal),
    events: ['timeline.updated'],
    matches: (event) => event.contactId === contactId && (!type || types.includes(event.type)),
    compare: compareEvents,
  });
}

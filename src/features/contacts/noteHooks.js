import { useMutation } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { compareNewestFirst } from '../../realtime/listRows';
import { useApplyConfirmedEvents } from '../../realtime/useApplyConfirmedEvents';
import { useLiveList } from '../../realtime/useLiveList';
import { createNote, deleteNote, fetchNotes, updateNote } from './api';

const compareNotes = compareNewestFirst('createdAt');

export function useNotes(contactId) {
  return useLiveList({
    queryKey: createQueryKey('notes', contactId),
    fetchPage: (params, signal) => fetchNotes(contactId, params, signal),
    events: ['note.updated'],
    matches: (note) => note.contactId === contactId,
    compare: compareNotes,
  });
}

async function updateOrRestoreNote(contactId, note) {
  try {
    return await updateNote(contactId, note);
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    // An edit wins over a teammate's concurrent deletion.
    return createNote(contactId, note);
  }
}

/** Saves `{id, body, isNew}`. The client's `id` makes the retry of a new note idempotent. */
export function useSaveNote(contactId) {
  const applyConfirmedEvents = useApplyConfirmedEvents();

  return useMutation({
    mutationFn: (note) => (note.isNew ? createNote : updateOrRestoreNote)(contactId, note),
    onSuccess: (item) => applyConfirmedEvents([{ name: 'note.updated', item }]),
  });
}

export function useDeleteNote(contactId) {
  const applyConfirmedEvents = useApplyConfirmedEvents();

  return useMutation({
    mutationFn: (noteId) => deleteNote(contactId, noteId),
    onSuccess: (_response, removedId) =>
      applyConfirmedEvents([{ name: 'note.updated', removedId }]),
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useUser } from '../../stores/session';
import { getUserStorageKey } from '../../stores/userStorage';

const DRAFT_VERSION = 1;

/**
 * The note that is open for `contactId`, or null. Its unsaved text is stored on the device until
 * `closeNote`, so after a relaunch the note opens again with that text as `draftBody`.
 */
export function useNoteDraft(contactId) {
  const storageKey = getUserStorageKey(useUser().id, `noteDraft.${contactId}`);
  const [note, setNote] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then((json) => {
      if (json) {
        setNote((openedNote) => openedNote ?? JSON.parse(json).note);
      }
    });
  }, [storageKey]);

  function storeDraft(draftBody) {
    const draft = { version: DRAFT_VERSION, note: { ...note, draftBody } };
    return draftBody === note.body
      ? AsyncStorage.removeItem(storageKey)
      : AsyncStorage.setItem(storageKey, JSON.stringify(draft));
  }

  function closeNote() {
    setNote(null);
    AsyncStorage.removeItem(storageKey);
  }

  return { note, openNote: setNote, storeDraft, closeNote };
}

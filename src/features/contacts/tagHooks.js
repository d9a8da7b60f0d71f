import { getErrorMessage } from '../../api/errorMessages';
import { useServices } from '../../app/services';
import { showToast } from '../../design-system';
import { useOptimisticMutation } from '../../realtime/useOptimisticMutation';
import { addTag, removeTag } from './api';
import { CONTACT_ERROR_MESSAGES } from './contactMutations';
import { TAG_LIMIT_MESSAGE } from './schemas';

// Sends a removal and its Undo in order.
const TAG_SCOPE = { id: 'tags' };
const TAG_ERROR_MESSAGES = { ...CONTACT_ERROR_MESSAGES, too_many_tags: TAG_LIMIT_MESSAGE };

export const getTagErrorMessage = (error) => getErrorMessage(error, TAG_ERROR_MESSAGES);

const buildTagEvents = (contact, tags) => [{ name: 'contact.updated', item: { ...contact, tags } }];

export function useAddTag(contact, mutationOptions) {
  return useOptimisticMutation({
    scope: TAG_SCOPE,
    mutationFn: (name) => addTag(contact.id, name),
    getEvents: (name) => buildTagEvents(contact, Array.from(new Set([...contact.tags, name]))),
    ...mutationOptions,
  });
}

function showTagError(summary, error) {
  showToast({ tone: 'danger', message: `${summary} ${getTagErrorMessage(error)}` });
}

/** Returns `(name) => void`, which removes the tag at once and offers Undo. */
export function useRemoveTag(contact) {
  const { haptics } = useServices();
  const { mutate: restoreTag } = useAddTag(contact, {
    onError: (error) => showTagError('Tag not restored.', error),
  });
  const { mutate } = useOptimisticMutation({
    scope: TAG_SCOPE,
    mutationFn: (name) => removeTag(contact.id, name),
    getEvents: (name) =>
      buildTagEvents(
        contact,
        contact.tags.filter((tag) => tag !== name),
      ),
    onError: (error) => showTagError('Tag not removed.', error),
  });

  return (name) => {
    haptics.playImpact();
    mutate(name);
    showToast({
      message: `Removed “${name}”`,
      action: { label: 'Undo', onPress: () => restoreTag(name) },
    });
  };
}

import { useIsMutating, useMutation } from '@tanstack/react-query';

import { createQueryKey } from '../../api/queryKeys';
import { useApplyConfirmedEvents } from '../../realtime/useApplyConfirmedEvents';
import { deleteContact, mergeContact, searchContacts, updateContact } from './api';
import { hasInstagramAccount, normalizeEmail } from './identity';

export const CONTACT_ERROR_MESSAGES = {
  not_found: 'This contact has been deleted.',
  email_in_use: 'Another contact already has this email.',
  email_required: 'A contact without an Instagram account needs an email.',
  both_have_instagram: "Two Instagram accounts can't be merged.",
};

const createRemovalKey = (contactId) => createQueryKey('contactRemoval', contactId);

async function updateOrFindEmailHolder(contactId, changes) {
  try {
    return { contact: await updateContact(contactId, changes) };
  } catch (error) {
    if (error.code !== 'email_in_use') {
      throw error;
    }
    const email = normalizeEmail(changes.email);
    const { items } = await searchContacts({ query: email });
    const emailHolder = items.find((item) => item.email === email);
    if (!emailHolder) {
      throw error;
    }
    return { emailHolder };
  }
}

/**
 * Saves `{name?, email?}`. The result is `{contact}`, or `{emailHolder}` if nothing was saved
 * because that contact has the email.
 */
export function useUpdateContact(contactId) {
  const applyConfirmedEvents = useApplyConfirmedEvents();

  return useMutation({
    mutationFn: (changes) => updateOrFindEmailHolder(contactId, changes),
    onSuccess: ({ contact }) => {
      if (contact) {
        applyConfirmedEvents([{ name: 'contact.updated', item: contact }]);
      }
    },
  });
}

/** Merges with `emailHolder`, whose remaining contact gets `name` unless that is undefined. */
export function useMergeContact(contactId, onMerged) {
  const applyConfirmedEvents = useApplyConfirmedEvents();

  return useMutation({
    mutationKey: createRemovalKey(contactId),
    mutationFn: async ({ emailHolder, name }) => {
      // The merge comes last, because it cannot be retried once it has removed `contactId`.
      if (name !== undefined) {
        const remainingId = hasInstagramAccount(emailHolder) ? emailHolder.id : contactId;
        await updateContact(remainingId, { name });
      }
      return mergeContact(contactId, emailHolder.email);
    },
    onSuccess: (contact, { emailHolder }) => {
      onMerged(contact);
      applyConfirmedEvents([
        { name: 'contact.updated', item: contact },
        {
          name: 'contact.updated',
          removedId: contact.id === contactId ? emailHolder.id : contactId,
        },
      ]);
    },
  });
}

export function useDeleteContact(contact, onDeleted) {
  const applyConfirmedEvents = useApplyConfirmedEvents();

  return useMutation({
    mutationKey: createRemovalKey(contact.id),
    mutationFn: () => deleteContact(contact.id),
    onSuccess: () => {
      onDeleted();
      applyConfirmedEvents([
        { name: 'contact.updated', removedId: contact.id },
        { name: 'lead.moved', removedId: contact.lead?.id },
        { name: 'conversation.updated', removedId: contact.conversationId },
      ]);
    },
  });
}

/** Whether this device is merging or deleting the contact. The event may precede the response. */
export function useIsRemovingContact(contactId) {
  return useIsMutating({ mutationKey: createRemovalKey(contactId) }) > 0;
}

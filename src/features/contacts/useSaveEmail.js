import { useCallback, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { showToast } from '../../design-system';
import { CONTACT_ERROR_MESSAGES, useUpdateContact } from './contactMutations';

const ERROR_MESSAGES = {
  ...CONTACT_ERROR_MESSAGES,
  validation_failed: "That isn't a valid email address.",
};

/**
 * Saves an address as the email of `contact`. If another contact has it, the caller's
 * `<MergeSheet {...mergeSheetProps} />` opens. `saveEmail(email)` is stable.
 */
export function useSaveEmail(contact) {
  const { mutate, isPending } = useUpdateContact(contact.id);
  const [emailHolder, setEmailHolder] = useState(null);
  const saveEmail = useCallback(
    (email) =>
      mutate(
        { email },
        {
          onSuccess: (result) =>
            result.emailHolder
              ? setEmailHolder(result.emailHolder)
              : showToast({ position: 'top', message: 'Email saved' }),
          onError: (error) =>
            showToast({
              tone: 'danger',
              position: 'top',
              message: `Email not saved. ${getErrorMessage(error, ERROR_MESSAGES)}`,
            }),
        },
      ),
    [mutate],
  );

  return {
    saveEmail,
    isSaving: isPending,
    mergeSheetProps: { contact, emailHolder, onClose: () => setEmailHolder(null) },
  };
}

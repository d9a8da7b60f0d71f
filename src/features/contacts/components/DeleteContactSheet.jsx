import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { ConfirmSheet, showToast } from '../../../design-system';
import { CONTACT_ERROR_MESSAGES, useDeleteContact } from '../contactMutations';
import { describeContact } from '../identity';

/** Mount it to open it. */
export function DeleteContactSheet({ contact, onDeleted, onClose }) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useDeleteContact(contact, () => {
    onClose();
    showToast({ message: 'Contact deleted' });
    onDeleted();
  });
  const orderText =
    contact.orderCount > 0 ? ' Their orders stay in your income, without personal details.' : '';

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={`Delete ${describeContact(contact).title}?`}
      message={`Their messages, notes and timeline will be erased for your whole team.${orderText} This can't be undone.`}
      confirmLabel="Delete contact"
      isLoading={isPending}
      isConfirmDisabled={!isOnline}
      error={error && getErrorMessage(error, CONTACT_ERROR_MESSAGES)}
      onConfirm={() => mutate()}
      onClose={onClose}
    />
  );
}

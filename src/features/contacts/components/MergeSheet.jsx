import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Avatar,
  Card,
  ConfirmSheet,
  Divider,
  ListRow,
  Notice,
  showToast,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useWorkspace } from '../../../stores/session';
import { formatRoundedMoney } from '../../../utils/money';
import { getContactAvatarProps, getContactDisplayName } from '../../../utils/names';
import { CONTACT_ERROR_MESSAGES, useMergeContact } from '../contactMutations';
import { canMergeContacts } from '../identity';

function MergeCandidate({ contact }) {
  const workspace = useWorkspace();
  const displayName = getContactDisplayName(contact);
  const detail = [contact.email, contact.name].find((text) => text && text !== displayName);
  const lifetimeValue =
    contact.lifetimeValueMinor > 0 &&
    `${formatRoundedMoney(contact.lifetimeValueMinor, workspace)} lifetime value`;

  return (
    <ListRow
      leading={<Avatar {...getContactAvatarProps(contact)} size={40} />}
      title={displayName}
      subtitle={[detail, lifetimeValue].filter(Boolean).join(' · ')}
    />
  );
}

function MergeConfirmation({ contact, emailHolder, name, onMerged, onClose }) {
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useMergeContact(contact.id, (remainingContact) => {
    onClose();
    showToast({ position: 'top', message: 'Contacts merged' });
    onMerged?.(remainingContact);
  });

  return (
    <ConfirmSheet
      isOpen
      title="Merge these contacts?"
      message={`Another contact already has ${emailHolder.email}. If they're the same person, merge them to keep all their orders, notes, tags and activity together. This can't be undone.`}
      confirmLabel="Merge contacts"
      isLoading={isPending}
      isConfirmDisabled={!isOnline}
      error={error && getErrorMessage(error, CONTACT_ERROR_MESSAGES)}
      onConfirm={() => mutate({ emailHolder, name })}
      onClose={onClose}
    >
      <Card isPadded={false}>
        <MergeCandidate contact={contact} />
        <Divider isInset />
        <MergeCandidate contact={emailHolder} />
      </Card>
      {Boolean(contact.email) && (
        <Notice tone="warning" message={`${contact.email} will be removed.`} />
      )}
    </ConfirmSheet>
  );
}

function MergeRefusal({ emailHolder, onClose }) {
  const navigation = useNavigation();

  function handleViewHolder() {
    onClose();
    navigation.navigate(ROUTES.CONTACT, { contactId: emailHolder.id }, { pop: true });
  }

  return (
    <ConfirmSheet
      isOpen
      title="This email is taken"
      message={`${emailHolder.email} belongs to another Instagram account, and two accounts can't be merged. To use it here, remove it from that contact first.`}
      confirmLabel="View that contact"
      onConfirm={handleViewHolder}
      onClose={onClose}
    >
      <Card isPadded={false}>
        <MergeCandidate contact={emailHolder} />
      </Card>
    </ConfirmSheet>
  );
}

/**
 * Offers to merge `contact` with `emailHolder`, and is closed while that is null. `name`, if given,
 * is saved too. `onMerged(contact)` receives the remaining contact, which may be either one.
 */
export function MergeSheet(props) {
  const { contact, emailHolder } = props;

  if (!emailHolder) {
    return null;
  }
  return canMergeContacts(contact, emailHolder) ? (
    <MergeConfirmation {...props} />
  ) : (
    <MergeRefusal {...props} />
  );
}

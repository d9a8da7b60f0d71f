import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { Notice, showToast, spacing } from '../../../design-system';
import { CONTACT_ERROR_MESSAGES, useUpdateContact } from '../contactMutations';
import { useSaveEmail } from '../useSaveEmail';
import { MergeSheet } from './MergeSheet';

function showDismissError(error) {
  const reason = getErrorMessage(error, CONTACT_ERROR_MESSAGES);
  showToast({ tone: 'danger', position: 'top', message: `Not dismissed. ${reason}` });
}

/** Offers the address that the contact typed in a DM and that the server did not store. */
export function ClaimedEmailNotice({ contact, onMerged }) {
  const isOnline = useIsOnline();
  const { saveEmail, isSaving, mergeSheetProps } = useSaveEmail(contact);
  const { mutate: updateContact } = useUpdateContact(contact.id);
  const { claimedEmail, email } = contact;
  const actionLabel = email ? 'Use it' : 'Save';
  const dismissEmail = () => updateContact({ claimedEmail: null }, { onError: showDismissError });

  return (
    <>
      {Boolean(claimedEmail) && (
        <Notice
          icon="email-plus-outline"
          title={email ? 'Typed another email in a DM' : 'Typed an email in a DM'}
          message={claimedEmail}
          actionLabel={isOnline && (isSaving ? 'Saving…' : actionLabel)}
          onAction={isSaving ? undefined : () => saveEmail(claimedEmail)}
          onDismiss={isOnline ? dismissEmail : undefined}
          style={styles.notice}
        />
      )}
      <MergeSheet {...mergeSheetProps} onMerged={onMerged} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});

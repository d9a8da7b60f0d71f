import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Notice, spacing } from '../../../design-system';
import { useSaveEmail } from '../useSaveEmail';
import { MergeSheet } from './MergeSheet';

/** Offers the address that the contact typed in a DM and that the server did not store. */
export function ClaimedEmailNotice({ contact, onMerged }) {
  const isOnline = useIsOnline();
  const { saveEmail, isSaving, mergeSheetProps } = useSaveEmail(contact);
  const { claimedEmail, email } = contact;
  const actionLabel = email ? 'Use it' : 'Save';

  return (
    <>
      {Boolean(claimedEmail) && (
        <Notice
          icon="email-plus-outline"
          title={email ? 'Typed another email in a DM' : 'Typed an email in a DM'}
          message={claimedEmail}
          actionLabel={isOnline && (isSaving ? 'Saving…' : actionLabel)}
          onAction={isSaving ? undefined : () => saveEmail(claimedEmail)}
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

import { useState } from 'react';

import { Button, ConfirmSheet, Notice } from '../../../design-system';
import { useUnsyncedStoryCount } from '../../stories/hooks';
import { useSignOut } from '../hooks';

export function SignOutButton({ style }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedCount = useUnsyncedStoryCount();
  const { mutate: signOut, isPending } = useSignOut();

  return (
    <>
      <Button
        variant="dangerTinted"
        icon="logout"
        label="Sign out"
        style={style}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message="This removes your workspace data and unsent drafts from this phone."
        confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        isDestructive
        isLoading={isPending}
        onConfirm={() => signOut()}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Notice
            tone="warning"
            title={
              unsyncedCount === 1
                ? "1 story hasn't synced"
                : `${unsyncedCount} stories haven't synced`
            }
            message="Changes that haven't synced will be lost if you sign out now."
          />
        )}
      </ConfirmSheet>
    </>
  );
}

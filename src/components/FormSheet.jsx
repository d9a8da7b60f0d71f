import { useState } from 'react';

import { ConfirmSheet, Sheet } from '../design-system';

/** An open `Sheet` that asks before closing while `isDirty`. Mount it to open it. */
export function FormSheet({ isDirty, onClose, ...sheetProps }) {
  const [isDiscardPromptOpen, setIsDiscardPromptOpen] = useState(false);

  return (
    <>
      <Sheet
        isOpen
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setIsDiscardPromptOpen(true) : onClose}
        {...sheetProps}
      />
      <ConfirmSheet
        isOpen={isDiscardPromptOpen}
        isDestructive
        title="Discard changes?"
        message="What you typed won't be saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsDiscardPromptOpen(false)}
      />
    </>
  );
}

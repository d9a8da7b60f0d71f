import { Linking } from 'react-native';

import { ConfirmSheet, Notice } from '../../../design-system';

const TITLE = 'Allow Photos in Settings';
const MESSAGE = 'Leadlight needs access to add your photos to a story and to save your frames.';
const ACTION_LABEL = 'Open Settings';

export function PhotoAccessNotice() {
  return (
    <Notice
      tone="warning"
      title={TITLE}
      actionLabel={ACTION_LABEL}
      onAction={() => Linking.openSettings()}
    />
  );
}

export function PhotoAccessSheet({ isOpen, onClose }) {
  function openSettings() {
    onClose();
    Linking.openSettings();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={TITLE}
      message={MESSAGE}
      confirmLabel={ACTION_LABEL}
      cancelLabel="Not now"
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Chip, ChipWrap, showToast, spacing } from '../../../design-system';
import { MAX_TAG_COUNT, TAG_LIMIT_MESSAGE } from '../schemas';
import { useRemoveTag } from '../tagHooks';
import { AddTagSheet } from './AddTagSheet';

export function ContactTags({ contact }) {
  const isOnline = useIsOnline();
  const removeTag = useRemoveTag(contact);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleAdd() {
    if (contact.tags.length >= MAX_TAG_COUNT) {
      showToast({ tone: 'warning', message: TAG_LIMIT_MESSAGE });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <ChipWrap style={styles.tags}>
      {contact.tags.map((name) => (
        <Chip
          key={name}
          label={name}
          aria-label={`Remove tag ${name}`}
          trailingIcon={isOnline && 'close'}
          disabled={!isOnline}
          disabledStyle={null}
          onPress={() => removeTag(name)}
        />
      ))}
      <Chip
        tone="accent"
        icon="plus"
        label={contact.tags.length > 0 ? 'Tag' : 'Add tag'}
        aria-label="Add tag"
        disabled={!isOnline}
        onPress={handleAdd}
      />
      {isSheetOpen && <AddTagSheet contact={contact} onClose={() => setIsSheetOpen(false)} />}
    </ChipWrap>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.sm },
});

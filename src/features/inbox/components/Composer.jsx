import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { useNow } from '../../../api/serverClock';
import { useCopyText } from '../../../components/useCopyText';
import { Chip, createThemedStyles, IconButton, showToast, Text } from '../../../design-system';
import { useSavedRepliesFor } from '../hooks/savedReplies';
import { getLengthError } from '../messageText';
import { useReplyStore } from '../ReplyStoreProvider';
import { isAwaitingReply } from '../replyWindow';
import { appendToDraft, findShortcutMatches } from '../savedReplies';
import { ConnectionNotice } from './ConnectionNotice';
import { MessageField } from './MessageField';
import { QueueBar } from './QueueBar';
import { SavedReplyChips, SavedReplySheet, SavedReplySuggestions } from './SavedReplyPickers';

function useDraft(conversationId) {
  const draft = useReplyStore((state) => state.drafts[conversationId] ?? '');
  const setDraft = useReplyStore((state) => state.setDraft);
  return [draft, (text) => setDraft(conversationId, text)];
}

function SendButton({ disabled, onPress }) {
  return (
    <IconButton
      variant={disabled ? 'filled' : 'primary'}
      icon="arrow-up"
      label="Send"
      disabled={disabled}
      onPress={onPress}
    />
  );
}

/** The composer while the reply window is open. `onSend(text)` clears the draft. */
export function Composer({ conversation, canSend, onSend }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isAwaiting = isAwaitingReply(conversation, useNow());
  const [draft, setDraft] = useDraft(conversation.id);
  const savedReplyList = useSavedRepliesFor(conversation.contact);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const savedReplies = savedReplyList.data ?? [];
  const suggestions = findShortcutMatches(savedReplies, draft);
  const lengthError = getLengthError(draft);
  const insertText = (text) => setDraft(appendToDraft(draft, text));

  return (
    <>
      <View style={styles.accessories}>
        {suggestions.length > 0 ? (
          <SavedReplySuggestions savedReplies={suggestions} onSelect={insertText} />
        ) : (
          <QueueBar conversation={conversation} />
        )}
        <ConnectionNotice style={styles.notice} />
        {canSend && isAwaiting && draft === '' && savedReplies.length > 0 && (
          <SavedReplyChips savedReplies={savedReplies} onSelect={insertText} />
        )}
      </View>
      <View style={styles.inputRow}>
        <MessageField
          value={draft}
          placeholder={isOnline ? 'Message' : 'Draft while offline'}
          hasError={lengthError !== null}
          onChangeText={setDraft}
          onOpenSavedReplies={() => setIsSheetOpen(true)}
        />
        <SendButton
          disabled={!canSend || draft.trim() === '' || lengthError !== null}
          onPress={() => onSend(draft)}
        />
      </View>
      {lengthError && (
        <Text role="alert" variant="caption" color="danger" style={styles.footnote}>
          {lengthError}
        </Text>
      )}
      <SavedReplySheet
        isOpen={isSheetOpen}
        list={savedReplyList}
        onSelect={insertText}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function UnsentDraft({ draft, onChange }) {
  const styles = useStyles();
  const copyText = useCopyText();

  function discardDraft() {
    onChange('');
    showToast({
      message: 'Draft discarded',
      position: 'top',
      action: { label: 'Undo', onPress: () => onChange(draft) },
    });
  }

  return (
    <View style={styles.draft}>
      <Text variant="secondary" numberOfLines={3}>
        {draft}
      </Text>
      <View style={styles.draftActions}>
        <Text variant="caption" color="textTertiary" style={styles.draftLabel}>
          Your draft
        </Text>
        <Chip label="Discard" onPress={discardDraft} />
        <Chip tone="accent" icon="content-copy" label="Copy" onPress={() => copyText(draft)} />
      </View>
    </View>
  );
}

/** The disabled composer. It keeps any draft for the next time that the window opens. */
export function ClosedComposer({ conversation }) {
  const styles = useStyles();
  const [draft, setDraft] = useDraft(conversation.id);

  return (
    <>
      <QueueBar conversation={conversation} />
      {draft.trim() !== '' && <UnsentDraft draft={draft} onChange={setDraft} />}
      <View style={styles.inputRow}>
        <MessageField value="" placeholder="Reply window closed" editable={false} aria-disabled />
        <SendButton disabled />
      </View>
      <Text variant="caption" color="textTertiary" style={styles.footnote}>
        {conversation.lastInboundAt
          ? 'Instagram allows replies for 24 hours after their last message.'
          : "They haven't replied yet. You can write once they do."}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // Shrinks first, so the input stays above the keyboard on a small screen.
  accessories: { flexShrink: 1, overflow: 'hidden' },
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter - spacing.xxs,
  },
  footnote: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  draft: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  draftActions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  draftLabel: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { QueryStates } from '../../../components/QueryStates';
import {
  Button,
  Chip,
  ChipRow,
  createThemedStyles,
  EmptyState,
  ListRow,
  Sheet,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';

const MAX_CHIP_COUNT = 8;

function SavedReplyRows({ savedReplies, onSelect, ...rowProps }) {
  return savedReplies.map(({ id, title, text }) => (
    <ListRow key={id} title={title} subtitle={text} onPress={() => onSelect(text)} {...rowProps} />
  ));
}

export function SavedReplyChips({ savedReplies, onSelect }) {
  return (
    <ChipRow>
      {savedReplies.slice(0, MAX_CHIP_COUNT).map(({ id, title, text }) => (
        <Chip key={id} tone="accent" label={title} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}

/** The saved replies that match the "/query" in the composer. */
export function SavedReplySuggestions({ savedReplies, onSelect }) {
  const styles = useStyles();

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.suggestions}>
      <SavedReplyRows savedReplies={savedReplies} onSelect={onSelect} style={styles.suggestion} />
    </ScrollView>
  );
}

export function SavedReplySheet({ isOpen, list, onSelect, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();

  function openManager() {
    onClose();
    navigation.navigate(ROUTES.SAVED_REPLIES);
  }

  function selectReply(text) {
    onClose();
    onSelect(text);
  }

  return (
    <Sheet isOpen={isOpen} isPadded={false} title="Saved replies" onClose={onClose}>
      <QueryStates
        query={list}
        isCompact
        errorTitle="Couldn't load saved replies"
        empty={
          <EmptyState
            isCompact
            illustration="inbox"
            title="No saved replies yet"
            message="Write the answers you give most often once, then reuse them here."
            actionLabel="Write a saved reply"
            onAction={openManager}
          />
        }
      >
        {(savedReplies) => (
          <>
            <SavedReplyRows savedReplies={savedReplies} numberOfLines={2} onSelect={selectReply} />
            <Button
              variant="secondary"
              icon="pencil-outline"
              label="Manage saved replies"
              onPress={openManager}
              style={styles.manageButton}
            />
          </>
        )}
      </QueryStates>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  suggestions: {
    flexGrow: 0,
    maxHeight: 144,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  suggestion: { paddingVertical: spacing.sm },
  manageButton: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
}));

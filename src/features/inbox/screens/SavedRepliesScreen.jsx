import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';

import { useIsOnline } from '../../../api/connectivity';
import { getServerNow } from '../../../api/serverClock';
import { PagedList } from '../../../components/PagedList';
import {
  BackHeader,
  ConfirmSheet,
  EmptyState,
  GroupedRow,
  IconButton,
  ListRow,
  Screen,
  spacing,
  Text,
} from '../../../design-system';
import { SavedReplyFormSheet } from '../components/SavedReplyFormSheet';
import { useDeleteSavedReply, useSavedReplies } from '../hooks/savedReplies';

function createBlankReply() {
  return { id: uuid.v4(), title: '', text: '', createdAt: getServerNow().toJSON(), isNew: true };
}

export function SavedRepliesScreen({ navigation }) {
  const list = useSavedReplies();
  const isOnline = useIsOnline();
  const { mutate: deleteReply } = useDeleteSavedReply();
  const [replyToEdit, setReplyToEdit] = useState(null);
  const [replyToDelete, setReplyToDelete] = useState(null);

  const startNewReply = () => setReplyToEdit(createBlankReply());

  function confirmDelete() {
    deleteReply(replyToDelete.id);
    setReplyToDelete(null);
  }

  const renderRow = ({ item, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === list.data.length - 1}>
      <View style={styles.row}>
        <ListRow
          title={item.title}
          subtitle={item.text}
          numberOfLines={2}
          onPress={() => setReplyToEdit(item)}
          style={styles.texts}
        />
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color="textTertiary"
          label={`Delete ${item.title}`}
          disabled={!isOnline}
          onPress={() => setReplyToDelete(item)}
        />
      </View>
    </GroupedRow>
  );

  return (
    <Screen>
      <BackHeader
        title="Saved replies"
        onBack={navigation.goBack}
        actions={
          <IconButton
            variant="primary"
            icon="plus"
            label="New saved reply"
            disabled={!isOnline}
            onPress={startNewReply}
          />
        }
      />
      <PagedList
        list={list}
        renderItem={renderRow}
        errorTitle="Couldn't load saved replies"
        ListHeaderComponent={
          list.data?.length > 0 ? (
            <Text variant="secondary" color="textSecondary" style={styles.introduction}>
              Shared with your workspace. Type / in a conversation to insert one.
            </Text>
          ) : null
        }
        empty={
          <EmptyState
            illustration="inbox"
            title="No saved replies yet"
            message="Write the answers you give most often once, then send them in two taps."
            actionLabel={isOnline ? 'Write a saved reply' : undefined}
            actionIcon="plus"
            onAction={startNewReply}
          />
        }
      />
      {replyToEdit && (
        <SavedReplyFormSheet savedReply={replyToEdit} onClose={() => setReplyToEdit(null)} />
      )}
      <ConfirmSheet
        isOpen={replyToDelete !== null}
        isDestructive
        title="Delete this saved reply?"
        message={`“${replyToDelete?.title}” will be removed for everyone in your workspace.`}
        confirmLabel="Delete"
        onConfirm={confirmDelete}
        onClose={() => setReplyToDelete(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  texts: { flex: 1, paddingRight: spacing.xs },
});

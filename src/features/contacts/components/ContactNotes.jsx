import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import uuid from 'react-native-uuid';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { useNow } from '../../../api/serverClock';
import { NextPageStatus } from '../../../components/PagedList';
import {
  Button,
  Card,
  Divider,
  Icon,
  Notice,
  Pressable,
  radii,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
} from '../../../design-system';
import { useUser } from '../../../stores/session';
import { formatAge } from '../../../utils/dates';

const COLLAPSED_NOTE_COUNT = 3;

function NoteRow({ note, onPress }) {
  const user = useUser();
  const now = useNow();
  const author = note.authorId === user.id ? 'You' : (note.authorName ?? 'Former member');
  const isEdited = note.updatedAt !== note.createdAt;

  return (
    <Pressable accessibilityHint="Opens the note" onPress={onPress} style={styles.note}>
      <Text numberOfLines={8}>{note.body}</Text>
      <Text variant="caption" color="textTertiary">
        {`${author} · ${formatAge(note.createdAt, now)}${isEdited ? ' · edited' : ''}`}
      </Text>
    </Pressable>
  );
}

function NoteList({ list, onOpenNote }) {
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded ? list.data : list.data.slice(0, COLLAPSED_NOTE_COUNT);
  const hasMore = visibleNotes.length < list.data.length || (list.hasNextPage && isOnline);

  return (
    <>
      <Card isPadded={false}>
        {visibleNotes.map((note, index) => (
          <View key={note.id}>
            {index > 0 && <Divider isInset />}
            <NoteRow note={note} onPress={() => onOpenNote(note)} />
          </View>
        ))}
        {hasMore && (
          <>
            <Divider />
            <Button
              variant="text"
              size="small"
              label="Show older notes"
              trailingIcon="chevron-down"
              onPress={isExpanded ? list.fetchNextPage : () => setIsExpanded(true)}
            />
          </>
        )}
      </Card>
      <NextPageStatus list={list} />
    </>
  );
}

/** One-line states, unlike those of `QueryStates`, keep the timeline in the viewport. */
function NotesContent({ list, onOpenNote }) {
  if (list.data?.length > 0) {
    return <NoteList list={list} onOpenNote={onOpenNote} />;
  }
  if (list.data) {
    return (
      <Card style={styles.empty}>
        <Icon name="note-edit-outline" color="textTertiary" />
        <Text variant="secondary" color="textTertiary" style={styles.emptyText}>
          No notes yet. Add one for your team.
        </Text>
      </Card>
    );
  }
  if (list.isPaused) {
    return <Notice tone="neutral" message="Notes will load when you're back online." />;
  }
  if (list.error) {
    return (
      <Notice
        tone="warning"
        title="Couldn't load notes"
        message={getErrorMessage(list.error)}
        actionLabel="Retry"
        onAction={() => list.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading notes">
      <Skeleton height={54} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** `onOpenNote(note)` receives a stored note, or a blank one with `isNew`. */
export function ContactNotes({ list, onOpenNote }) {
  const isOnline = useIsOnline();
  const openNewNote = () => onOpenNote({ id: uuid.v4(), body: '', isNew: true });

  return (
    <>
      <SectionHeader
        title="Notes"
        actionLabel="Add note"
        isActionDisabled={!isOnline}
        onAction={openNewNote}
      />
      <NotesContent list={list} onOpenNote={onOpenNote} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs, paddingVertical: 14, paddingHorizontal: spacing.lg },
  empty: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  emptyText: { flex: 1 },
});

import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { FormSheet } from '../../../components/FormSheet';
import { Button, Chip, FormTextField, Notice, spacing, Text } from '../../../design-system';
import { MAX_SAVED_REPLY_COUNT, useSaveSavedReply } from '../hooks/savedReplies';
import { FIRST_NAME_VARIABLE, MAX_TITLE_LENGTH, savedReplySchema } from '../savedReplies';

const SAVE_ERRORS = {
  too_many_saved_replies: `You can keep ${MAX_SAVED_REPLY_COUNT} saved replies. Delete one first.`,
};

/** Edits `savedReply`, or creates it if it has `isNew`. Mount it to open it. */
export function SavedReplyFormSheet({ savedReply, onClose }) {
  const isOnline = useIsOnline();
  const { mutate: saveReply, isPending, error } = useSaveSavedReply();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: yupResolver(savedReplySchema),
    defaultValues: { title: savedReply.title, text: savedReply.text },
  });
  const selectionRef = useRef(null);

  const submitForm = handleSubmit((values) =>
    saveReply({ ...savedReply, ...values }, { onSuccess: onClose }),
  );

  function insertFirstName() {
    const text = getValues('text');
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const nextText = `${text.slice(0, start)}${FIRST_NAME_VARIABLE}${text.slice(end)}`;
    setValue('text', nextText, { shouldDirty: true });
  }

  return (
    <FormSheet
      title={savedReply.isNew ? 'New saved reply' : 'Edit saved reply'}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Course price"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="text"
        label="Message"
        multiline
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <View style={styles.variable}>
        <Chip tone="accent" icon="plus" label="First name" onPress={insertFirstName} />
        <Text variant="caption" color="textTertiary" style={styles.hint}>
          Filled in for each person, or left out if they have none.
        </Text>
      </View>
      {error && <Notice tone="danger" message={getErrorMessage(error, SAVE_ERRORS)} />}
      <Button label="Save" isLoading={isPending} disabled={!isOnline} onPress={submitForm} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  variable: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
});

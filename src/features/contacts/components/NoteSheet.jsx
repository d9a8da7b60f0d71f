import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { FormSheet } from '../../../components/FormSheet';
import { Button, ConfirmSheet, FormTextField } from '../../../design-system';
import { CONTACT_ERROR_MESSAGES } from '../contactMutations';
import { useDeleteNote, useSaveNote } from '../noteHooks';
import { MAX_NOTE_LENGTH, noteSchema } from '../schemas';

function DeleteNoteSheet({ contactId, noteId, onDeleted, onClose }) {
  const { mutate: deleteNote, isPending, error } = useDeleteNote(contactId);

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title="Delete this note?"
      message="It will be removed for your whole team. This can't be undone."
      confirmLabel="Delete"
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => deleteNote(noteId, { onSuccess: onDeleted })}
      onClose={onClose}
    />
  );
}

/** Edits `note`, or creates it if it has `isNew`, starting from any `draftBody`. Mount it to open it. */
export function NoteSheet({ contactId, note, onChangeBody, onClose }) {
  const isOnline = useIsOnline();
  const { mutate: saveNote, isPending } = useSaveNote(contactId);
  const [isDeletePromptOpen, setIsDeletePromptOpen] = useState(false);
  const { control, handleSubmit, setError, subscribe } = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: { body: note.draftBody ?? note.body },
  });
  const isDirty = useWatch({ control, name: 'body' }) !== note.body;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChangeBody(values.body),
      }),
    [subscribe, onChangeBody],
  );

  const submitForm = handleSubmit(({ body }) => {
    // Saving an unchanged body would overwrite a teammate's concurrent edit.
    if (body === note.body) {
      onClose();
      return;
    }
    saveNote(
      { ...note, body },
      {
        onSuccess: onClose,
        onError: (error) =>
          setError('body', { message: getErrorMessage(error, CONTACT_ERROR_MESSAGES) }),
      },
    );
  });

  return (
    <>
      <FormSheet title={note.isNew ? 'New note' : 'Edit note'} isDirty={isDirty} onClose={onClose}>
        <FormTextField
          control={control}
          name="body"
          label="Note"
          isLabelHidden
          placeholder="What's worth remembering about them?"
          hint={isOnline ? undefined : "You can save when you're back online."}
          characterLimit={MAX_NOTE_LENGTH}
          multiline
          autoFocus={note.isNew}
          editable={!isPending}
        />
        <Button label="Save note" isLoading={isPending} disabled={!isOnline} onPress={submitForm} />
        {!note.isNew && (
          <Button
            label="Delete note"
            variant="dangerTinted"
            disabled={!isOnline || isPending}
            onPress={() => setIsDeletePromptOpen(true)}
          />
        )}
      </FormSheet>
      {isDeletePromptOpen && (
        <DeleteNoteSheet
          contactId={contactId}
          noteId={note.id}
          onDeleted={onClose}
          onClose={() => setIsDeletePromptOpen(false)}
        />
      )}
    </>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useIsOnline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errorMessages';
import { FormSheet } from '../../../components/FormSheet';
import { Button, FormTextField, Notice } from '../../../design-system';
import { getContactDisplayName } from '../../../utils/names';
import { CONTACT_ERROR_MESSAGES, useUpdateContact } from '../contactMutations';
import { canMergeContacts } from '../identity';
import { contactSchema, getChangedFields, INVALID_EMAIL_MESSAGE } from '../schemas';
import { MergeSheet } from './MergeSheet';

const ERROR_MESSAGES = { ...CONTACT_ERROR_MESSAGES, validation_failed: INVALID_EMAIL_MESSAGE };

/** Mount it to open it. It sends only changed fields, which preserves a teammate's other edit. */
export function EditContactSheet({ contact, onMerged, onClose }) {
  const isOnline = useIsOnline();
  const { mutate: updateContact, isPending, error } = useUpdateContact(contact.id);
  const [initialValues] = useState({ name: contact.name ?? '', email: contact.email ?? '' });
  const [pendingMerge, setPendingMerge] = useState(null);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: yupResolver(contactSchema),
    defaultValues: initialValues,
  });

  function handleEmailInUse(emailHolder, name) {
    if (canMergeContacts(contact, emailHolder)) {
      setPendingMerge({ emailHolder, name });
    } else {
      setError('email', {
        message: `${getContactDisplayName(emailHolder)} already has this email. ${ERROR_MESSAGES.both_have_instagram}`,
      });
    }
  }

  const submitForm = handleSubmit((values) => {
    const changes = getChangedFields(initialValues, values);
    updateContact(changes, {
      onSuccess: ({ emailHolder }) =>
        emailHolder ? handleEmailInUse(emailHolder, changes.name) : onClose(),
      onError: (saveError) => {
        if (saveError.fields.email) {
          setError('email', { message: getErrorMessage(saveError, ERROR_MESSAGES) });
        }
      },
    });
  });

  function handleMerged(remainingContact) {
    onClose();
    onMerged(remainingContact);
  }

  return (
    <>
      <FormSheet title="Edit contact" isDirty={formState.isDirty} onClose={onClose}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          hint="If another contact has this email, you can merge the two."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        {error && !error.fields.email && (
          <Notice tone="danger" message={getErrorMessage(error, CONTACT_ERROR_MESSAGES)} />
        )}
        <Button label="Save" isLoading={isPending} disabled={!isOnline} onPress={submitForm} />
      </FormSheet>
      <MergeSheet
        {...pendingMerge}
        contact={contact}
        onMerged={handleMerged}
        onClose={() => setPendingMerge(null)}
      />
    </>
  );
}

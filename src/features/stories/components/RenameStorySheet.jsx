import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { Button, FormTextField, Sheet } from '../../../design-system';
import { MAX_TITLE_LENGTH } from '../document/format';

const titleSchema = object({
  title: string()
    .trim()
    .required('Enter a title.')
    .test(
      'maxLength',
      `Use at most ${MAX_TITLE_LENGTH} characters.`,
      (title) => Array.from(title).length <= MAX_TITLE_LENGTH,
    ),
});

function RenameForm({ title, onSubmit }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { title },
    resolver: yupResolver(titleSchema),
  });
  const submit = handleSubmit((values) => onSubmit(values.title));

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="Followers never see the title."
        characterLimit={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label="Save" onPress={submit} />
    </>
  );
}

export function RenameStorySheet({ isOpen, title, onRename, onClose }) {
  function submitTitle(newTitle) {
    if (newTitle !== title) {
      onRename(newTitle);
    }
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Rename story" onClose={onClose}>
      <RenameForm title={title} onSubmit={submitTitle} />
    </Sheet>
  );
}

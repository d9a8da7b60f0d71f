import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormSheet } from '../../../components/FormSheet';
import { Button, FormTextField } from '../../../design-system';
import { createTextSchema } from '../../../utils/textSchema';
import { MAX_TITLE_LENGTH } from '../document/format';

const titleSchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH).required('Enter a title'),
});

/** Mount it to open it. */
export function RenameStorySheet({ title, onRename, onClose }) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title },
    resolver: yupResolver(titleSchema),
  });
  const submitForm = handleSubmit((values) => {
    if (values.title !== title) {
      onRename(values.title);
    }
    onClose();
  });

  return (
    <FormSheet title="Rename story" isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="Followers never see the title."
        characterLimit={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save" onPress={submitForm} />
    </FormSheet>
  );
}

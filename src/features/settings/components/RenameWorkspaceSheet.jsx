import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { FormSheet } from '../../../components/FormSheet';
import { Button, FormTextField, showToast } from '../../../design-system';
import { useRenameWorkspace } from '../hooks';
import { MAX_WORKSPACE_NAME_LENGTH, workspaceNameSchema } from '../workspaceNameSchema';

/** Mount it to open it. */
export function RenameWorkspaceSheet({ currentName, onClose }) {
  const { mutate: renameWorkspace, isPending } = useRenameWorkspace();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: yupResolver(workspaceNameSchema),
    defaultValues: { name: currentName },
  });

  const submitForm = handleSubmit(({ name }) =>
    renameWorkspace(name, {
      onSuccess: () => {
        showToast({ message: 'Workspace renamed' });
        onClose();
      },
      onError: (error) =>
        setError('name', { message: error.fields.name ?? getErrorMessage(error) }),
    }),
  );

  return (
    <FormSheet title="Rename workspace" isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Workspace name"
        characterLimit={MAX_WORKSPACE_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label="Save" isLoading={isPending} onPress={submitForm} />
    </FormSheet>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button, FormTextField, Sheet, showToast } from '../../../design-system';
import { useRenameWorkspace } from '../hooks';
import { MAX_WORKSPACE_NAME_LENGTH, workspaceNameSchema } from '../workspaceNameSchema';

function RenameWorkspaceForm({ currentName, onSaved }) {
  const { mutate: renameWorkspace, isPending } = useRenameWorkspace();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(workspaceNameSchema),
    defaultValues: { name: currentName },
  });

  const submitForm = handleSubmit(({ name }) =>
    renameWorkspace(name, {
      onSuccess: () => {
        showToast({ message: 'Workspace renamed' });
        onSaved();
      },
      onError: (error) =>
        setError('name', { message: error.fields.name ?? getErrorMessage(error) }),
    }),
  );

  return (
    <>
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
    </>
  );
}

export function RenameWorkspaceSheet({ isOpen, currentName, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Rename workspace" onClose={onClose}>
      <RenameWorkspaceForm currentName={currentName} onSaved={onClose} />
    </Sheet>
  );
}

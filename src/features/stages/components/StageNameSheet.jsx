import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button, FormTextField, Sheet } from '../../../design-system';
import { MAX_STAGE_NAME_LENGTH, STAGE_ERROR_MESSAGES, stageNameSchema } from '../stageRules';
import { useSaveStage } from '../useStageMutations';

function StageNameForm({ stage, onSaved }) {
  const { mutate: saveStage, isPending } = useSaveStage(stage?.id);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(stageNameSchema),
    defaultValues: { name: stage?.name ?? '' },
  });

  const submitForm = handleSubmit(({ name }) =>
    saveStage(name, {
      onSuccess: onSaved,
      onError: (error) =>
        setError('name', { message: getErrorMessage(error, STAGE_ERROR_MESSAGES) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Stage name"
        placeholder="Call booked"
        hint={stage ? 'Its leads stay where they are.' : 'It starts just before Bought.'}
        characterLimit={MAX_STAGE_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      <Button label={stage ? 'Save' : 'Add'} isLoading={isPending} onPress={submitForm} />
    </>
  );
}

/** Renames `stage`, or adds a stage if there is none. */
export function StageNameSheet({ isOpen, stage, onClose }) {
  return (
    <Sheet isOpen={isOpen} title={stage ? 'Rename stage' : 'New stage'} onClose={onClose}>
      <StageNameForm stage={stage} onSaved={onClose} />
    </Sheet>
  );
}

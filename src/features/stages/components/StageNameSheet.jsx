import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { FormSheet } from '../../../components/FormSheet';
import { Button, FormTextField } from '../../../design-system';
import { MAX_STAGE_NAME_LENGTH, STAGE_ERROR_MESSAGES, stageNameSchema } from '../stageRules';
import { useSaveStage } from '../useStageMutations';

/** Renames `stage`, or adds a stage if there is none. Mount it to open it. */
export function StageNameSheet({ stage, onClose }) {
  const { mutate: saveStage, isPending } = useSaveStage(stage?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: yupResolver(stageNameSchema),
    defaultValues: { name: stage?.name ?? '' },
  });

  const submitForm = handleSubmit(({ name }) =>
    saveStage(name, {
      onSuccess: onClose,
      onError: (error) =>
        setError('name', { message: getErrorMessage(error, STAGE_ERROR_MESSAGES) }),
    }),
  );

  return (
    <FormSheet
      title={stage ? 'Rename stage' : 'New stage'}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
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
    </FormSheet>
  );
}

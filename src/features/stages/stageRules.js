import { object } from 'yup';

import { createTextSchema } from '../../utils/textSchema';

export const MAX_CUSTOM_STAGE_COUNT = 12;
export const MAX_STAGE_NAME_LENGTH = 30;

export const STAGE_ERROR_MESSAGES = {
  stage_name_taken: 'You already have a stage with this name',
  too_many_stages: `You can have up to ${MAX_CUSTOM_STAGE_COUNT} stages of your own. Delete one to add another.`,
  stages_changed: 'A teammate just changed the stages. Try again.',
  not_found: 'A teammate just deleted that stage.',
};

/** The server checks uniqueness, because it owns the case folding. */
export const stageNameSchema = object({
  name: createTextSchema(MAX_STAGE_NAME_LENGTH)
    .transform((name) => name.replace(/\s+/g, ' '))
    .required('Enter a name'),
});

export function countCustomStages(stages) {
  return stages.filter((stage) => !stage.systemKey).length;
}

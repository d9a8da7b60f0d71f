import { object } from 'yup';

import { createTextSchema } from '../../utils/textSchema';

export const MAX_WORKSPACE_NAME_LENGTH = 60;

export const workspaceNameSchema = object({
  name: createTextSchema(MAX_WORKSPACE_NAME_LENGTH).required('Enter a name'),
});

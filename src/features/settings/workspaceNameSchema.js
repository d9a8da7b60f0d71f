import { object, string } from 'yup';

export const MAX_WORKSPACE_NAME_LENGTH = 60;

export const workspaceNameSchema = object({
  name: string()
    .trim()
    .required('Enter a name')
    .test(
      'length',
      `Use at most ${MAX_WORKSPACE_NAME_LENGTH} characters`,
      (name) => Array.from(name).length <= MAX_WORKSPACE_NAME_LENGTH,
    ),
});

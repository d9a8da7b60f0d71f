import { object, string } from 'yup';

import { createTextSchema } from '../../utils/textSchema';
import { normalizeEmail } from './identity';

export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 24;
export const MAX_NOTE_LENGTH = 2000;
const MAX_NAME_LENGTH = 100;

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';
export const TAG_LIMIT_MESSAGE = `A contact can have ${MAX_TAG_COUNT} tags. Remove one first.`;

// yup's own email test rejects addresses in other scripts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function normalizeTag(text) {
  return text.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Its context is `{tags}`, the contact's current tags. */
export const tagSchema = object({
  name: createTextSchema(MAX_TAG_LENGTH)
    .transform(normalizeTag)
    .required('Enter a tag')
    .when('$tags', ([tags], schema) => schema.notOneOf(tags, 'This contact already has that tag')),
});

export const noteSchema = object({
  body: createTextSchema(MAX_NOTE_LENGTH).required('Write a note first'),
});

export const contactSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH),
  email: string()
    .transform(normalizeEmail)
    .matches(EMAIL_PATTERN, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true }),
});

/** Returns the `values` that differ from `initialValues`, with null for a cleared one. */
export function getChangedFields(initialValues, values) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([field, value]) => value !== initialValues[field])
      .map(([field, value]) => [field, value || null]),
  );
}

import { object, string } from 'yup';

import { createTextSchema } from '../../utils/textSchema';
import { getLengthError } from './messageText';

export const FIRST_NAME_VARIABLE = '{first_name}';
export const MAX_TITLE_LENGTH = 40;

const VARIABLE = /\{first_name\}/gi;
const VARIABLE_WITH_SEPARATOR = /^\{first_name\}[,!]? *|,? *\{first_name\}/gi;
const WORD = /\p{L}[\p{L}\p{M}'’-]*/u;
const TRAILING_SHORTCUT = /(^|\s)\/([^\s/]*)$/;

export const savedReplySchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH).required('Enter a title'),
  text: string()
    .trim()
    .required('Enter a message')
    .test('length', (text, { createError }) => {
      const message = getLengthError(text);
      return message ? createError({ message }) : true;
    }),
});

/** Substitutes the first word of `contactName`. Without one, "Hi {first_name}!" becomes "Hi!". */
export function substituteFirstName(text, contactName) {
  const firstName = contactName?.normalize('NFKC').match(WORD)?.[0];
  return firstName ? text.replace(VARIABLE, firstName) : text.replace(VARIABLE_WITH_SEPARATOR, '');
}

function foldText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the replies that match a trailing "/query" in `draft`, title matches first. */
export function findShortcutMatches(savedReplies, draft) {
  const shortcut = draft.match(TRAILING_SHORTCUT);
  if (!shortcut) {
    return [];
  }
  const query = foldText(shortcut[2]);
  const filterByField = (fieldName) =>
    savedReplies.filter((savedReply) => foldText(savedReply[fieldName]).includes(query));
  return [...new Set([...filterByField('title'), ...filterByField('text')])];
}

/** Appends `text` to `draft`, replacing a trailing "/query". */
export function appendToDraft(draft, text) {
  const prefix = draft.replace(TRAILING_SHORTCUT, '$1');
  return /\S$/.test(prefix) ? `${prefix} ${text}` : `${prefix}${text}`;
}

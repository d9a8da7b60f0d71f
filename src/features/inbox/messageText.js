/* global TextEncoder -- Hermes implements it. */
import { find } from 'linkifyjs';

import { formatCount } from '../../utils/numbers';

const MAX_MESSAGE_BYTES = 1000;
const OPENABLE_URL = /^(https?|mailto):/i;

const encoder = new TextEncoder();

/** Returns how many trailing code points of the trimmed `text` exceed Instagram's UTF-8 limit. */
export function countExcessCharacters(text) {
  const characters = Array.from(text.trim());
  let byteCount = 0;
  const firstExcessIndex = characters.findIndex((character) => {
    byteCount += encoder.encode(character).length;
    return byteCount > MAX_MESSAGE_BYTES;
  });
  return firstExcessIndex === -1 ? 0 : characters.length - firstExcessIndex;
}

/** Returns the error to show for a `text` over the limit, or null. */
export function getLengthError(text) {
  const excessCount = countExcessCharacters(text);
  return excessCount > 0
    ? `Too long for Instagram. Remove ${formatCount(excessCount, 'character')}.`
    : null;
}

/** Splits `text` into `{text, url?}` segments. Only web and email addresses get a `url`. */
export function splitLinks(text) {
  const links = find(text, { defaultProtocol: 'https' }).filter(({ href }) =>
    OPENABLE_URL.test(href),
  );
  const segments = [];
  let index = 0;
  for (const { start, end, value, href } of links) {
    segments.push({ text: text.slice(index, start) }, { text: value, url: href });
    index = end;
  }
  segments.push({ text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the first email address in `text`, in lower case, that `contact` lacks, or null. */
export function findUnsavedEmail(text, contact) {
  const addresses = find(text.normalize('NFKC'), 'email').map(({ value }) => value.toLowerCase());
  return addresses.find((address) => address !== contact.email) ?? null;
}

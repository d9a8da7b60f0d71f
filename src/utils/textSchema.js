import { string } from 'yup';

import { formatNumber } from './numbers';
import { countCharacters } from './text';

/** A trimmed string of at most `maxLength` code points. yup's `max` counts UTF-16 code units. */
export function createTextSchema(maxLength) {
  return string()
    .trim()
    .test(
      'length',
      `Use at most ${formatNumber(maxLength)} characters`,
      (text) => countCharacters(text) <= maxLength,
    );
}

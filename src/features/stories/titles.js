import { truncateText } from '../../utils/text';
import { MAX_TITLE_LENGTH } from './document/format';

export const CONFLICT_SUFFIX = ' (conflict copy)';

/** Appends `suffix` once, and truncates `title` so that the result fits the limit. */
export function appendTitleSuffix(title, suffix) {
  const baseTitle = title.endsWith(suffix) ? title.slice(0, -suffix.length) : title;
  return truncateText(baseTitle, MAX_TITLE_LENGTH - suffix.length).trimEnd() + suffix;
}

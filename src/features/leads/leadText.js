import { LEAD_SOURCES } from './leadSources';

/** One line of text. Only the contact's own words are quoted. */
export function describeLastEvent({ type, summary, detail, isOutbound }) {
  const text = detail?.trim().replace(/\s+/g, ' ');
  if (!text || isOutbound) {
    return summary;
  }
  return type === 'comment' || type === 'dm' ? `“${text}”` : `${summary} · ${text}`;
}

export function describeLeadSource({ source, keyword }) {
  const { label } = LEAD_SOURCES[source];
  if (!keyword) {
    return label;
  }
  return source === 'comment_keyword' ? `Commented ${keyword}` : `${label} · ${keyword}`;
}

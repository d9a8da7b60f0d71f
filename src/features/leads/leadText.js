import { LEAD_SOURCES } from './leadSources';

/** One line of text. A DM keeps its summary, which tells who wrote it. */
export function describeLastEvent({ type, summary, detail }) {
  const text = detail?.trim().replace(/\s+/g, ' ');
  if (!text) {
    return summary;
  }
  if (type === 'comment') {
    return `“${text}”`;
  }
  return type === 'dm' ? `${summary}: “${text}”` : `${summary} · ${text}`;
}

export function describeLeadSource({ source, keyword }) {
  const { label } = LEAD_SOURCES[source];
  if (!keyword) {
    return label;
  }
  return source === 'comment_keyword' ? `Commented ${keyword}` : `${label} · ${keyword}`;
}

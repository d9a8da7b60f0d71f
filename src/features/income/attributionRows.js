import { formatCount } from '../../utils/numbers';
import { LEAD_SOURCES } from '../leads/leadSources';

export const GROUPINGS = [
  { value: 'sources', label: 'By source' },
  { value: 'keywords', label: 'By keyword' },
];

const NO_KEYWORD = { key: 'none', label: 'No keyword', icon: 'minus', tone: 'neutral' };
const UNATTRIBUTED = { key: 'unattributed', label: 'Unattributed', icon: 'help', tone: 'neutral' };

const IDENTITY_GETTERS = {
  sources: ({ source }) =>
    source ? { key: source, ...LEAD_SOURCES[source], tone: 'accent' } : UNATTRIBUTED,
  keywords: ({ keyword }) =>
    keyword ? { key: `#${keyword}`, label: keyword, icon: 'pound', tone: 'accent' } : NO_KEYWORD,
};

function describeCounts({ leadCount, emailCount, buyerCount }) {
  const buyers = formatCount(buyerCount, 'buyer');
  return leadCount === 0 && emailCount === 0
    ? buyers
    : `${formatCount(leadCount, 'lead')} · ${formatCount(emailCount, 'email')} · ${buyers}`;
}

/** Returns the rows of `grouping` that had activity, each with its `share` of the income earned. */
export function listAttributionRows(attribution, grouping) {
  const rows = attribution[grouping].filter(
    (row) => row.leadCount || row.emailCount || row.buyerCount || row.netMinor,
  );
  const earnedMinor = rows.reduce((total, row) => total + Math.max(0, row.netMinor), 0);

  return rows.map((row) => ({
    ...IDENTITY_GETTERS[grouping](row),
    counts: describeCounts(row),
    netMinor: row.netMinor,
    share: row.netMinor > 0 ? row.netMinor / earnedMinor : 0,
  }));
}

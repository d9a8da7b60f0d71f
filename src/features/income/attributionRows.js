import { formatCount } from '../../utils/numbers';
import { LEAD_SOURCES } from '../leads/leadSources';

export const GROUPINGS = [
  { value: 'sources', label: 'By source' },
  { value: 'keywords', label: 'By keyword' },
];

const UNATTRIBUTED = { key: 'unattributed', label: 'Unattributed', icon: 'help', tone: 'neutral' };

function getRowIdentity({ source, keyword }) {
  if (source) {
    const { label, icon } = LEAD_SOURCES[source];
    return { key: source, label, icon, tone: 'accent' };
  }
  return keyword
    ? { key: `#${keyword}`, label: keyword, icon: 'pound', tone: 'accent' }
    : UNATTRIBUTED;
}

function describeCounts({ leadCount, emailCount, buyerCount }) {
  const buyers = formatCount(buyerCount, 'buyer');
  return leadCount === 0 && emailCount === 0
    ? buyers
    : `${formatCount(leadCount, 'lead')} · ${formatCount(emailCount, 'email')} · ${buyers}`;
}

/** Returns the rows of `grouping` that had activity, each with its `share` of the income earned. */
export function listAttributionRows(income, grouping) {
  const rows = income[grouping].filter(
    (row) => row.leadCount || row.emailCount || row.buyerCount || row.netMinor,
  );
  const earnedMinor = rows.reduce((total, row) => total + Math.max(0, row.netMinor), 0);

  return rows.map((row) => ({
    ...getRowIdentity(row),
    counts: describeCounts(row),
    netMinor: row.netMinor,
    share: row.netMinor > 0 ? row.netMinor / earnedMinor : 0,
  }));
}

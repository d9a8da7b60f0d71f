/** A filter is `{source?, tag?}`. An inactive criterion is undefined. */
export const NO_FILTER = {};

export function matchesLeadFilter(lead, { source, tag }) {
  return (!source || lead.source === source) && (!tag || Boolean(lead.tags?.includes(tag)));
}

export function countActiveCriteria({ source, tag }) {
  return [source, tag].filter(Boolean).length;
}

/**
 * Pure updates of a live list's cached data:
 * - `value`: the loaded rows, sorted;
 * - `revision`: the `since` cursor, or null if the first page must be reloaded;
 * - `nextCursor` and `boundaryRow`: where the loaded range ends. Rows that sort
 *   after `boundaryRow` belong to a later page.
 */
import { replaceEqualDeep } from '@tanstack/react-query';

import { applyRowChanges, keepIfSameRows, reuseUnchangedRows } from './listRows';

function getPageEnd({ items, nextCursor = null }) {
  return { nextCursor, boundaryRow: nextCursor ? items.at(-1) : null };
}

export function replaceWithFirstPage(list, page) {
  const previousRows = list?.value ?? [];
  const rows = reuseUnchangedRows(previousRows, page.items);
  return {
    value: keepIfSameRows(previousRows, rows),
    revision: page.revision ?? null,
    ...getPageEnd(page),
  };
}

export function appendPage(list, page) {
  const pageIds = new Set(page.items.map((row) => row.id));
  return {
    ...list,
    value: [...list.value.filter((row) => !pageIds.has(row.id)), ...page.items],
    // Batches after the page's revision must be applied to its rows as well.
    revision: list.revision && Math.min(list.revision, page.revision),
    ...getPageEnd(page),
  };
}

function isInLoadedRange({ boundaryRow }, row, compare) {
  return !boundaryRow || compare(row, boundaryRow) <= 0;
}

/** Merges the response to a request with `since`. */
export function applyDelta(list, { items, removedIds, revision }, { compare }) {
  const changes = new Map(removedIds.map((id) => [id, null]));
  for (const row of items) {
    changes.set(row.id, isInLoadedRange(list, row, compare) ? row : null);
  }
  return {
    ...list,
    value: applyRowChanges(list.value, changes, compare),
    revision,
  };
}

function addEmbeddedChanges(rows, changes, events, embedded) {
  const itemsById = new Map(
    events
      .filter((event) => event.name === embedded.event && event.item)
      .map(({ item }) => [item.id, item]),
  );
  if (itemsById.size === 0) {
    return;
  }
  const unchangedRows = rows.filter((row) => !changes.has(row.id));
  for (const row of [...unchangedRows, ...changes.values()]) {
    const item = row && itemsById.get(embedded.getId(row));
    if (item) {
      changes.set(row.id, replaceEqualDeep(row, embedded.merge(row, item)));
    }
  }
}

export function applyEventsToRows(rows, events, definition) {
  const { events: eventNames, matches, compare, embedded } = definition;
  const changes = new Map();
  for (const { name, item, removedId } of events) {
    if (eventNames.includes(name) && (item || removedId)) {
      changes.set(removedId ?? item.id, item ?? null);
    }
  }
  embedded.forEach((entry) => addEmbeddedChanges(rows, changes, events, entry));
  for (const [id, row] of changes) {
    if (row && !matches(row)) {
      changes.set(id, null);
    }
  }
  return applyRowChanges(rows, changes, compare);
}

/**
 * Applies the events that are newer than the list. Its cursor advances only if
 * it had seen everything before the batch and no event requires a request.
 */
export function applyBatchToList(list, batch, definition) {
  if (batch.revision <= list.revision) {
    return list;
  }
  const events = batch.events.filter((event) => event.revision > list.revision);
  const isCurrent =
    list.revision !== null &&
    list.revision >= batch.baseRevision &&
    !events.some(definition.requiresRefetch);
  return {
    ...list,
    value: applyEventsToRows(list.value, events, {
      ...definition,
      matches: (row) => definition.matches(row) && isInLoadedRange(list, row, definition.compare),
    }),
    revision: isCurrent ? batch.revision : list.revision,
  };
}

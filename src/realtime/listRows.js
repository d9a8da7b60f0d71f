import { replaceEqualDeep } from '@tanstack/react-query';

function findInsertionIndex(rows, row, compare) {
  let lowIndex = 0;
  let highIndex = rows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compare(rows[middleIndex], row) <= 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function keepIfSameRows(previousRows, rows) {
  const isSame =
    previousRows.length === rows.length && previousRows.every((row, index) => row === rows[index]);
  return isSame ? previousRows : rows;
}

/** Returns `rows` with each unchanged row replaced by its previous object. */
export function reuseUnchangedRows(previousRows, rows) {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  return rows.map((row) => replaceEqualDeep(previousRowsById.get(row.id), row));
}

/** Applies `changes`, a Map from ID to the new row or null, to sorted `rows`. */
export function applyRowChanges(rows, changes, compare) {
  if (changes.size === 0) {
    return rows;
  }
  const nextRows = rows.filter((row) => !changes.has(row.id));
  const changedRows = reuseUnchangedRows(
    rows.filter((row) => changes.has(row.id)),
    [...changes.values()].filter(Boolean),
  );
  for (const row of changedRows) {
    nextRows.splice(findInsertionIndex(nextRows, row, compare), 0, row);
  }
  return keepIfSameRows(rows, nextRows);
}

function compareValues(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Returns a comparator by an ISO 8601 field, ascending, then by ID. */
export function compareOldestFirst(fieldName) {
  return (first, second) =>
    Date.parse(first[fieldName]) - Date.parse(second[fieldName]) ||
    // Date.parse drops the microseconds that the server sorts by.
    compareValues(first[fieldName], second[fieldName]) ||
    compareValues(first.id, second.id);
}

/** Returns a comparator by an ISO 8601 field, then by ID, both descending. */
export function compareNewestFirst(fieldName) {
  const compare = compareOldestFirst(fieldName);
  return (first, second) => compare(second, first);
}

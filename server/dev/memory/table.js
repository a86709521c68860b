/**
 * Gives access to one array of rows in `tables`. Each change replaces the array and copies the
 * changed rows, so a shallow copy of `tables` is a snapshot. A filter is a predicate, or an object
 * of column values.
 */
export function createTable(tables, name) {
  const getRows = () => tables[name] ?? [];
  const createPredicate = (filter) => {
    if (typeof filter === 'function') return filter;
    const columnValues = Object.entries(filter);
    return (row) => columnValues.every(([column, value]) => row[column] === value);
  };

  return {
    findRow: (filter) => getRows().find(createPredicate(filter)),
    listRows: (filter) => getRows().filter(createPredicate(filter)),

    insertRows(rows) {
      tables[name] = getRows().concat(structuredClone(rows));
    },

    updateRows(filter, changes) {
      const isMatch = createPredicate(filter);
      tables[name] = getRows().map((row) => (isMatch(row) ? { ...row, ...changes } : row));
    },

    /** Replaces the row that has the column values of `key`, or inserts one. */
    upsertRow(key, values) {
      const isMatch = createPredicate(key);
      tables[name] = [...getRows().filter((row) => !isMatch(row)), { ...key, ...values }];
    },

    deleteRows(filter) {
      const isMatch = createPredicate(filter);
      tables[name] = getRows().filter((row) => !isMatch(row));
    },
  };
}

/** Returns a row as the repositories give it: without its `user_id`. Passes `undefined` on. */
export function omitUserId(row) {
  if (!row) return undefined;
  const { user_id, ...record } = row;
  return record;
}

/** Returns the rows in ascending order of the given text columns. */
export function sortRows(rows, ...columns) {
  const getSortKey = (row) => columns.map((column) => row[column]).join();
  return rows.toSorted((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

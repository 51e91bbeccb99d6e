// Column modifiers for migrations. Instants are bigint milliseconds and flags are 0 or 1, on both engines.
export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const counter = (column) => column.notNull().defaultTo(0);
export const belongsTo = (target) => (column) => column.notNull().references(target);

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_${columns.join("_")}`)
    .on(table)
    .columns(columns);

/** Indexes only the rows where `column` is set, so it stays small however much history the table holds. */
export const addSparseIndex = (db, table, columns, column = columns[0]) =>
  addIndex(db, table, columns).where(column, "is not", null);

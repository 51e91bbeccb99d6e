import { sql } from "kysely";

class Argument {
  constructor(name) {
    this.name = name;
  }
}

const arg = (name) => sql.val(new Argument(name));

/** `{ column: arg(column) }`, for the `values` of a prepared insert. */
export const argsFor = (columns) => Object.fromEntries(columns.map((column) => [column, arg(column)]));

function prepareOn(adapter, compiled) {
  const run = adapter.prepare(compiled);
  const parametersOf = (values) =>
    compiled.parameters.map((value) => (value instanceof Argument ? (values[value.name] ?? null) : value));
  return (db, values) => run(db, parametersOf(values));
}

/**
 * A query that is built and planned once for each database, for paths where that would cost more than running it.
 * `build(db, arg)` marks values with `arg("name")`; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  const byDatabase = new WeakMap();
  return (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDatabase.has(adapter)) byDatabase.set(adapter, prepareOn(adapter, build(db, arg).compile()));
    return byDatabase.get(adapter)(db, values);
  };
}

/** `(db, row) => …`, built once for each set of columns. */
export function preparedInsert(table) {
  const byColumns = new Map();
  return (db, row) => {
    const columns = Object.keys(row);
    const key = columns.join();
    if (!byColumns.has(key)) {
      byColumns.set(
        key,
        prepared((db) => db.insertInto(table).values(argsFor(columns)))
      );
    }
    return byColumns.get(key)(db, row);
  };
}

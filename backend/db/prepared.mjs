import { sql } from "kysely";

class Argument {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A query that is built once for each engine, for paths where building it would cost more than running it.
 * `build(db, arg)` marks values with `arg("name")`; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  const byEngine = new Map();
  return async (db, values) => {
    const engine = db.getExecutor().adapter.constructor;
    if (!byEngine.has(engine)) byEngine.set(engine, build(db, (name) => sql.val(new Argument(name))).compile());
    const compiled = byEngine.get(engine);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Argument ? (values[value.name] ?? null) : value
    );
    const { query, queryId } = compiled;
    return (await db.executeQuery({ query, queryId, sql: compiled.sql, parameters })).rows;
  };
}

/** `(db, row) => …`, built once for each set of columns. */
export function preparedInsert(table) {
  const byColumns = new Map();
  return (db, row) => {
    const columns = Object.keys(row);
    const key = columns.join();
    if (!byColumns.has(key)) {
      const values = (arg) => Object.fromEntries(columns.map((column) => [column, arg(column)]));
      byColumns.set(
        key,
        prepared((db, arg) => db.insertInto(table).values(values(arg)))
      );
    }
    return byColumns.get(key)(db, row);
  };
}

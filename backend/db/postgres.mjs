import { PostgresAdapter, PostgresDialect } from "kysely";
import pg from "pg";

// Instants, counts and sums fit a JavaScript number, which is how SQLite returns them.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();

/** PostgreSQL parses and plans a statement that has a name once for each connection. */
class NamingClient extends pg.Client {
  query(text, ...rest) {
    return super.query(statementNames.has(text) ? { name: statementNames.get(text), text } : text, ...rest);
  }
}

class PreparingAdapter extends PostgresAdapter {
  prepare({ query, queryId, sql }) {
    if (!statementNames.has(sql)) statementNames.set(sql, `s${statementNames.size}`);
    return async (db, parameters) => (await db.executeQuery({ query, queryId, sql, parameters })).rows;
  }
}

/** Either side gives up on the other after `patienceMs` of silence in the middle of work; 0 is never. */
export function postgresDialect(url, patienceMs) {
  const pool = new pg.Pool({
    Client: NamingClient,
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 5000,
    // An instance that loses power would otherwise keep its row locks for hours.
    idle_in_transaction_session_timeout: patienceMs
  });
  // Not pg's `query_timeout`: that would put a connection back in the pool with its transaction still open.
  pool.on("connect", ({ connection: { stream } }) => stream.on("timeout", () => stream.destroy()));
  pool.on("acquire", (client) => client.connection.stream.setTimeout(patienceMs));
  pool.on("release", (_error, client) => client.connection.stream.setTimeout(0));
  // A lost connection fails the query that is using it; unheard, the event would also end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return Object.assign(new PostgresDialect({ pool }), { createAdapter: () => new PreparingAdapter() });
}

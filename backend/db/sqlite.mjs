import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

/**
 * A statement runs to its end at once, so only an open transaction makes others wait. Kysely's own driver queues every
 * statement behind a lock whose cost grows with the square of those waiting.
 */
class SharingDriver extends SqliteDriver {
  #shared;
  #transaction;

  async init() {
    await super.init();
    this.#shared = await super.acquireConnection();
  }

  async acquireConnection() {
    const connection = {
      executeQuery: async (query) => {
        while (this.#transaction && this.#transaction.connection !== connection) await this.#transaction.ended;
        return this.#shared.executeQuery(query);
      }
    };
    return connection;
  }

  async beginTransaction(connection) {
    while (this.#transaction) await this.#transaction.ended;
    const transaction = (this.#transaction = { connection });
    transaction.ended = new Promise((resolve) => (transaction.end = resolve));
    // Taking the write lock first makes a transaction wait for another process, not fail halfway.
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  // SQLite rolls back by itself on a full disk; a second rollback would fail and hide that cause.
  async rollbackTransaction(connection) {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }

  async releaseConnection(connection) {
    if (this.#transaction?.connection !== connection) return;
    this.#transaction.end();
    this.#transaction = undefined;
  }
}

class LocklessCompiler extends SqliteQueryCompiler {
  // SQLite has one writer at a time, so the row locks that PostgreSQL needs are left out.
  visitSelectModifier(node) {
    if (!/^(For|SkipLocked)/.test(node.modifier)) super.visitSelectModifier(node);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // Kysely would migrate outside a transaction, and a kill halfway would leave a schema that never opens.
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Rows are read as arrays and named here: the addon takes several times longer to build a wide object itself. */
function prepareStatement(file, text) {
  const statement = file.prepare(text);
  if (!statement.reader) return statement;
  let names = [];
  let blank;

  function nameValues(values) {
    // A migration can widen "select *" after it was prepared.
    if (names.length !== values.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let at = 0; at < values.length; at++) if (values[at] !== null) row[names[at]] = values[at];
    return row;
  }

  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(nameValues) };
}

export function sqliteDialect(path) {
  const file = new Database(path);
  file.pragma("journal_mode = WAL");
  // An acknowledged write must outlive a power cut.
  file.pragma("synchronous = FULL");
  file.pragma("secure_delete = FAST");
  // Otherwise the pages that a savepoint may have to restore spill into a file.
  file.pragma("temp_store = MEMORY");

  const statements = new LRUCache({ max: 1000, memoMethod: (text) => prepareStatement(file, text) });
  const config = { database: { prepare: (text) => statements.memo(text), close: () => file.close() } };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => Object.assign(new SharingDriver(config), { file }),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new LocklessCompiler()
  });
}

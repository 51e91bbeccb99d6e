import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

/**
 * A statement runs to its end at once, so only an open transaction makes others wait. Kysely's own driver queues every
 * statement behind a lock whose cost grows with the square of those waiting.
 */
class SharingDriver extends SqliteDriver {
  #database;
  #shared;
  #transaction;

  constructor(database) {
    super({ database });
    this.#database = database;
  }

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

  /** Runs a statement without Kysely's layers, which take as long as a look-up by key does. */
  async runDirectly(db, statement, parameters) {
    while (this.#transaction && !db.isTransaction) await this.#transaction.ended;
    if (statement.reader) return statement.all(parameters);
    statement.run(...parameters);
    return [];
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
    if (this.#database.isInTransaction()) await super.rollbackTransaction(connection);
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

/** Compiles `(values) => row`. Setting a wide row's fields one by one, here or in the addon, is several times slower. */
function compileRowMaker(columns) {
  const fields = columns.map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`);
  return new Function("values", `return { ${fields.join()} }`);
}

function prepareStatement(file, text) {
  const statement = file.prepare(text);
  if (!statement.reader) return statement;
  let width;
  let makeRow;

  function toRow(values) {
    // A migration can widen "select *" after it was prepared.
    if (width !== values.length) [width, makeRow] = [values.length, compileRowMaker(statement.columns())];
    return makeRow(values);
  }

  statement.raw();
  return { reader: true, all: (parameters) => statement.all(...parameters).map(toRow) };
}

export function sqliteDialect(path) {
  const file = new Database(path);
  file.pragma("journal_mode = WAL");
  // An acknowledged write must outlive a power cut.
  file.pragma("synchronous = FULL");
  // "FAST" would leave an erased photo in the file's unused pages.
  file.pragma("secure_delete = ON");
  // Four times the default: a busy page is then copied from the log to the file a quarter as often.
  file.pragma("wal_autocheckpoint = 4000");
  // Otherwise the pages that a savepoint may have to restore spill into a file.
  file.pragma("temp_store = MEMORY");

  const statements = new LRUCache({ max: 1000, memoMethod: (text) => prepareStatement(file, text) });
  const database = {
    prepare: (text) => statements.memo(text),
    isInTransaction: () => file.inTransaction,
    close: () => file.close()
  };
  const driver = new SharingDriver(database);

  function prepare({ sql }) {
    const statement = database.prepare(sql);
    return (db, parameters) => driver.runDirectly(db, statement, parameters);
  }

  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => driver,
    createAdapter: () => Object.assign(new TransactionalAdapter(), { prepare }),
    createQueryCompiler: () => new LocklessCompiler()
  });
}

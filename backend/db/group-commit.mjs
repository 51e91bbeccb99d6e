import { setImmediate } from "node:timers/promises";
import { CompiledQuery } from "kysely";

// Bounds how long one group holds the connection.
const LARGEST_GROUP = 32;

const [SAVE, UNDO, RELEASE] = ["savepoint", "rollback to", "release"].map((verb) => CompiledQuery.raw(`${verb} work`));

async function attempt(transaction, work) {
  await transaction.executeQuery(SAVE);
  const outcome = await work(transaction).then(
    (value) => ({ value }),
    async (error) => {
      // If there is nothing to undo, SQLite has given up the whole transaction, and `error` says why.
      await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
      return { error, failed: true };
    }
  );
  await transaction.executeQuery(RELEASE);
  return outcome;
}

async function commitTogether(db, group) {
  try {
    const outcomes = await db.transaction().execute(async (transaction) => {
      const attempted = [];
      for (const { work } of group) attempted.push(await attempt(transaction, work));
      return attempted;
    });
    outcomes.forEach(({ value, error, failed }, at) => (failed ? group[at].reject(error) : group[at].resolve(value)));
  } catch (error) {
    for (const { reject } of group) reject(error);
  }
}

/**
 * Gives `(work) => result` for SQLite, where a commit waits for the disk. Transactions that arrive together run one
 * after another, each undone alone if it throws, and share one flush. None is answered before that flush.
 */
export function createGroupCommit(db) {
  const waiting = [];
  let isDraining = false;

  async function drain() {
    isDraining = true;
    while (waiting.length > 0) {
      await setImmediate();
      await commitTogether(db, waiting.splice(0, LARGEST_GROUP));
    }
    isDraining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!isDraining) drain();
    });
}

import { hash } from "node:crypto";
import { setMaxListeners } from "node:events";
import { MINUTE } from "../../../rules/india-time.mjs";
import { openDatabase } from "../../db/database.mjs";
import { runCommand } from "../command-line.mjs";
import { startKannelMock } from "../kannel-mock.mjs";
import { audit, readRecords } from "./audit.mjs";
import { startCluster } from "./cluster.mjs";
import { applyAndBeApproved, bookFarAway, driveUntil, rideUntil, signIn } from "./people.mjs";
import { createStubbornClient } from "./stubborn-client.mjs";

const OPERATOR = "9700000000";
const RIDERS = 8;
const DRIVERS = 6;
const TRIPS_FOR_EACH_APPLICANT = 10;
const TRIPS_FOR_EACH_KILL = 10;
const MEAN_WRITES_BETWEEN_KILLS = 40;
const LONGEST_RUN = 20 * MINUTE;

function seededRandom(seed) {
  let draws = 0;
  return () => hash("sha1", `${seed} ${draws++}`, "buffer").readUInt32BE() / 2 ** 32;
}

async function gather(run, trips) {
  let phone = Number(OPERATOR);
  const some = (count, role) => Promise.all(Array.from({ length: count }, () => signIn(run, String(++phone), role)));
  const operator = await signIn(run, OPERATOR);
  const drivers = await some(DRIVERS, "driver");
  await Promise.all(drivers.map((driver) => applyAndBeApproved(run, driver, operator)));
  const applicants = await some(Math.ceil(trips / TRIPS_FOR_EACH_APPLICANT), "driver");
  return { operator, drivers, applicants, riders: await some(RIDERS, "rider"), stranded: await some(2, "rider") };
}

/** Kills by progress, not by the clock, so that a slow machine still gets its trips done. */
async function wreakHavoc(run, { trips, postgres, until, isOver }) {
  const { tally, cluster } = run;
  while (!isOver()) {
    const due = tally.writes + run.random() * 2 * MEAN_WRITES_BETWEEN_KILLS;
    await until(() => tally.writes >= due || isOver());
    if (postgres && !tally.databaseCrashes && run.told.payments.length >= trips / 2) {
      await postgres.crash();
      tally.databaseCrashes++;
      for (const url of cluster.urls()) {
        const { status } = await fetch(`${url}/health`);
        if (status !== 503) throw new Error(`/health answered ${status} with the database down`);
      }
      await postgres.start();
    } else {
      await cluster.killOne();
      tally.kills++;
    }
  }
}

async function play(run, { trips, postgres }) {
  const { operator, drivers, applicants, riders, stranded } = await gather(run, trips);
  const tripsDone = () => run.told.payments.length;
  const isEnough = () =>
    tripsDone() >= trips &&
    run.tally.kills >= trips / TRIPS_FOR_EACH_KILL &&
    (!postgres || run.tally.databaseCrashes > 0);
  let ridersAreHome = false;
  const isOver = () => ridersAreHome;

  async function until(isMet) {
    while (!(await isMet())) await createStubbornClient(run).pause();
  }

  const farSearches = [await bookFarAway(run, stranded[0])];
  const rides = Promise.all(riders.map((rider) => rideUntil(run, rider, isEnough)));
  const work = [
    rides.then(() => (ridersAreHome = true)),
    wreakHavoc(run, { trips, postgres, until, isOver }),
    ...drivers.map((driver) => driveUntil(run, driver, isOver)),
    ...applicants.map(async (applicant, index) => {
      await until(() => tripsDone() >= index * TRIPS_FOR_EACH_APPLICANT);
      await applyAndBeApproved(run, applicant, operator);
    })
  ];
  // The first failure stops the others, and all have ended before the servers are taken away.
  await Promise.all(work.map((task) => task.catch(run.abort)));
  run.signal.throwIfAborted();

  farSearches.push(await bookFarAway(run, stranded[1]));
  await run.cluster.restartLater(4 * MINUTE);
  for (const { id } of farSearches)
    await until(async () => (await operator.get(`/bookings/${id}`)).status !== "searching");
}

/**
 * Plays at least `trips` trips through real servers on `database` while killing them. With `postgres` (its `crash` and
 * `start`) there are two instances, and the database goes down halfway. Gives the counts, and what the audit found.
 */
export async function runFaults({ database, postgres, trips, seed }) {
  const stopping = new AbortController();
  const timer = setTimeout(() => stopping.abort(new Error("The fault run is stuck.")), LONGEST_RUN);
  setMaxListeners(0, stopping.signal);
  const run = {
    kannel: await startKannelMock(),
    random: seededRandom(seed),
    signal: stopping.signal,
    abort: (reason) => stopping.abort(reason),
    tally: { writes: 0, kills: 0, databaseCrashes: 0, brokenRequests: 0, unavailable: 0 },
    told: { bookings: new Map(), cancellations: [], assignments: [], payments: [], applications: [] }
  };
  const env = { ...run.kannel.env, TLS_PROXY: "127.0.0.1", DATABASE_URL: database };
  try {
    run.cluster = await startCluster(postgres ? 2 : 1, env, run.random);
    await runCommand(["grant-operator", OPERATOR], env);
    await play(run, { trips, postgres });
  } finally {
    clearTimeout(timer);
    await run.cluster?.stop();
    run.kannel.close();
  }

  const db = await openDatabase(database);
  const records = await readRecords(db).finally(() => db.destroy());
  const { told } = run;
  return {
    counts: {
      trips: told.payments.length,
      bookings: told.bookings.size,
      applications: told.applications.length,
      ...run.tally
    },
    problems: [...audit(records, told), ...run.cluster.deaths.map((output) => `a server died by itself: ${output}`)],
    records,
    told
  };
}

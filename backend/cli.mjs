#!/usr/bin/env node
import { createRequire } from "node:module";
import { Option, program } from "commander";
import { PLACE_KINDS } from "../rules/place-fields.mjs";
import { readAddress, readDemoDatabase, readProductionDatabase, readProductionSettings } from "./config.mjs";

// Each command imports its own code: that keeps start-up short, and the demo out of `serve`.

const { description, version } = createRequire(import.meta.url)("../package.json");
const printJson = (value) => console.log(JSON.stringify(value, null, 2));
const onDemo = new Option("--demo", "work on the demo's database, not production's");
const chosenDatabase = ({ demo }) => (demo ? readDemoDatabase() : readProductionDatabase());

async function withDatabase(options, work) {
  const { describeDatabase, openDatabaseFor } = await import("./production/database-use.mjs");
  const location = chosenDatabase(options);
  const db = await openDatabaseFor(options.demo ? "demo" : "production", location, { patienceMs: 0 });
  console.log(`Database: ${describeDatabase(location)}`);
  await work({ db, now: Date.now }).finally(() => db.destroy());
}

program
  .name("intercity-taxi")
  .description(description)
  .version(version)
  .option("--settings <file>", "read settings from a file of NAME=value lines; the environment wins")
  .showHelpAfterError("(--help lists the commands and their options)")
  .hook("preAction", () => {
    // Databases and backups hold people's numbers, papers and movements.
    process.umask(0o077);
    if (program.opts().settings) process.loadEnvFile(program.opts().settings);
  });

program
  .command("demo")
  .description("serve the demo, with ready-made sign-ins and simulated drivers")
  .action(async () => {
    const { runDemo } = await import("./demo/commands.mjs");
    await runDemo({ ...readAddress(), database: readDemoDatabase() });
  });

program
  .command("fake")
  .description("serve the in-memory stand-in for tests, on loopback")
  .action(async () => {
    const { runFake } = await import("./demo/commands.mjs");
    await runFake(readAddress());
  });

program
  .command("serve")
  .description("serve production; with settings missing, it lists them")
  .action(async () => {
    const settings = readProductionSettings();
    const { runProduction } = await import("./production/server.mjs");
    await runProduction(settings);
  });

program
  .command("grant-operator")
  .description("make a mobile number an operator")
  .argument("<phone...>")
  .addOption(onDemo)
  .action(async (phone, options) => {
    const { grantOperator } = await import("./production/operators.mjs");
    await withDatabase(options, async (ctx) => {
      console.log(`${await grantOperator(ctx, phone.join(" "))} is an operator, and can sign in to the app.`);
    });
  });

program
  .command("revoke-operator")
  .description("take the operator's role away, and sign that number out")
  .argument("<phone...>")
  .addOption(onDemo)
  .action(async (phone, options) => {
    const { revokeOperator } = await import("./production/operators.mjs");
    await withDatabase(options, async (ctx) => {
      console.log(`${await revokeOperator(ctx, phone.join(" "))} is no longer an operator.`);
    });
  });

program
  .command("import-places")
  .description("add villages, markets and towns from a CSV file")
  .argument("<file>")
  .addOption(new Option("--kind <kind>", "for rows that name none").choices(PLACE_KINDS))
  .addOption(onDemo)
  .action(async (file, options) => {
    const { importPlacesCommand } = await import("./places/import-command.mjs");
    await withDatabase(options, ({ db }) => importPlacesCommand(db, file, { kind: options.kind }));
  });

program
  .command("backup")
  .description("copy the SQLite database to a new file, while it is being served")
  .argument("<file>")
  .addOption(onDemo)
  .action(async (file, options) => {
    const { backUp } = await import("./production/backup.mjs");
    const location = chosenDatabase(options);
    await backUp(location, file);
    console.log(`Copied ${location} to ${file}, and checked the copy.`);
  });

program
  .command("move-to-postgres")
  .description("move the SQLite database, whole, into an empty PostgreSQL one; stop the server first")
  .argument("<url>", "postgres://user@host/database")
  .action(async (url) => {
    const { moveToPostgres } = await import("./production/move-to-postgres.mjs");
    await moveToPostgres(readProductionDatabase(), url, (table, count) => console.log(`${table}: ${count} rows`));
    console.log("Moved. Set DATABASE_URL to the new database and start the server.");
  });

program
  .command("sms-texts")
  .description("print the SMS texts to register, as the JSON that DLT_TEMPLATES_FILE holds")
  .action(async () => {
    const { blankDltTemplates } = await import("./production/dlt-templates.mjs");
    printJson(blankDltTemplates());
  });

program
  .command("openapi")
  .description("print the OpenAPI description of the production server")
  .action(async () => {
    const { describeApi } = await import("./openapi.mjs");
    printJson(await describeApi(version));
  });

await program.parseAsync().catch((error) => program.showHelpAfterError(false).error(error.message));

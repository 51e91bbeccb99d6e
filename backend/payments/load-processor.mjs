import path from "node:path";
import { pathToFileURL } from "node:url";

const PORT_CALLS = ["createOrder", "getOrder", "verifyWebhook", "refund", "getRefund"];

/** Loads the adapter in a module file that exports `createProcessor()`. With no file there is no processor. */
export async function loadProcessor(file) {
  if (!file) return null;
  const adapter = await import(pathToFileURL(path.resolve(file)));
  if (typeof adapter.createProcessor !== "function") throw new Error(`${file} does not export createProcessor().`);

  const processor = await adapter.createProcessor();
  const missing = PORT_CALLS.filter((call) => typeof processor?.[call] !== "function");
  if (missing.length) throw new Error(`The payment processor in ${file} lacks ${missing.join(", ")}.`);
  if (processor.isTest) throw new Error(`${file} is the test processor, which moves no money.`);
  return processor;
}

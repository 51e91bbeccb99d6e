import { HOUR } from "../../rules/india-time.mjs";
import { removeOldLinks } from "./share-links.mjs";

export const sweepTasks = [{ everyMs: HOUR, run: removeOldLinks }];

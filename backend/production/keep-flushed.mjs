// A worker thread. Left to pile up, a backup's gigabytes reach the disk at once, and the server's commits wait behind them.
import fs from "node:fs";
import { workerData as descriptor } from "node:worker_threads";

setInterval(() => fs.fdatasyncSync(descriptor), 50);

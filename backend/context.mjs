import { randomDigits } from "./accounts/sign-in.mjs";
import { createPositionBuffer } from "./dispatch/positions.mjs";
import { createPlaceDirectory } from "./places/directory.mjs";

/**
 * What every operation is handed. `parts` are `db`, `sms` and, optionally, `processor`, `publicUrl`, `officePhone`,
 * `log`, `extraTasks` for the sweep, and replacements for `now` and `newSignInCode`.
 */
export function createContext({ now = Date.now, ...parts }) {
  return {
    processor: null,
    extraTasks: [],
    newSignInCode: () => randomDigits(6),
    ...parts,
    now,
    startedAt: now(),
    positions: createPositionBuffer(),
    places: createPlaceDirectory(parts.db)
  };
}

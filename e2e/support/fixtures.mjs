import path from "node:path";
import { test as base, expect } from "@playwright/test";
import { startWorld } from "../../backend/testing/world.mjs";
import { expectAccessible } from "./screens.mjs";
import { seedStorage } from "./seed-storage.mjs";

export { expect };
export { button, field, heading, option, see, snap, tab, text } from "./screens.mjs";

const WEB_DIR = path.resolve(process.env.WEB_DIR ?? path.join(import.meta.dirname, "../../mobile/dist"));

// The browser's own line about a refused or dropped request; the tests cause both on purpose.
const FAILED_REQUEST = /^Failed to load resource: (net::|the server responded with a status of (4\d\d|503))/;

export const test = base.extend({
  /** Passed to `startWorld`: `test.use({ worldOptions: { demo: true } })`. */
  worldOptions: [{}, { option: true }],

  /** This test's own server, with a held clock. */
  async world({ worldOptions }, use) {
    const world = await startWorld(null, { listen: true, sweeping: true, webDir: WEB_DIR, ...worldOptions });
    await use(world);
    await world.close();
  },

  /**
   * `open(person, options)` gives a page on a phone of its own, signed in as a person of the world, or as nobody.
   * `at` is its GPS position, without which location is denied. `before(page)` runs before the app loads.
   * Other options go to the browser context. A console error or a serious axe finding fails the test.
   */
  async open({ browser, world }, use, testInfo) {
    const pages = [];
    const errors = [];
    await use(async (person, { path = "/", language = person?.user.language, at, before, ...options } = {}) => {
      const location = at && { permissions: ["geolocation"], geolocation: { latitude: at.lat, longitude: at.lng } };
      const page = await (await browser.newContext({ ...location, ...options })).newPage();
      pages.push(page);
      page.on("pageerror", (error) => errors.push(error.stack));
      page.on("console", (line) => {
        if (line.type() === "error" && !FAILED_REQUEST.test(line.text())) errors.push(line.text());
      });
      await page.addInitScript(seedStorage, {
        session: person && { token: person.token, user: person.user },
        language
      });
      await before?.(page);
      await page.goto(`${world.url}/app${path}`);
      return page;
    });
    try {
      expect(errors, "console errors").toEqual([]);
      const stillOpen = pages.filter((page) => !page.isClosed());
      if (testInfo.status === "passed") for (const page of stillOpen) await expectAccessible(page);
    } finally {
      await Promise.all(pages.map((page) => page.context().close()));
    }
  }
});

import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const SERIOUS = ["serious", "critical"];

// A string must be the whole name; a RegExp may match a part.
const byRole = (role) => (page, name) => page.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const field = byRole("textbox");
export const heading = byRole("heading");
export const option = byRole("radio");
export const tab = byRole("tab");

/** Text on the screen in front. Screens behind it stay in the page, hidden from sight or from screen readers. */
export const text = (page, words) =>
  page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const see = (page, words) => expect(text(page, words).first()).toBeVisible();

async function seriousFindings(page) {
  // Legacy mode works without opening a second page.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Tried again while it fails, because axe reads a toast that is fading in as low contrast. */
export const expectAccessible = (page) =>
  expect.poll(() => seriousFindings(page), `axe findings at ${page.url()}`).toEqual([]);

/** Checks the screen with axe, and saves its picture as `name`.png when SHOTS_DIR is set. */
export async function snap(page, name) {
  await expectAccessible(page);
  if (process.env.SHOTS_DIR) await page.screenshot({ path: path.join(process.env.SHOTS_DIR, `${name}.png`) });
}

import { samplePhoto } from "../../testing/samples.mjs";
import { startWorld } from "../../testing/world.mjs";

/** A world with an operator, and the steps of verification as one-liners. */
export async function openDesk(t, options) {
  const world = await startWorld(t, options);
  const operator = await world.operator();
  const profile = (driver) => operator.get(`/drivers/${driver.id}`);
  const decision = (name) => async (driver, body) =>
    operator.post(`/operator/drivers/${driver.id}/${name}`, {
      version: (await profile(driver)).version,
      reason: "A reason",
      ...body
    });
  // `changes` is laid over the driver's first application.
  const papers = (driver, { vehicle, ...changes } = {}) => ({
    ...driver.profile,
    ...changes,
    vehicle: { ...driver.profile.vehicle, ...vehicle }
  });

  return {
    world,
    operator,
    profile,
    approve: decision("approve"),
    reject: decision("reject"),
    suspend: decision("suspend"),
    reinstate: decision("reinstate"),
    photo: async (driver) => (await driver.upload(await samplePhoto())).url,
    resend: (driver, changes) => driver.post("/drivers/documents", papers(driver, changes)),
    refusedPapers: (code, driver, changes) =>
      driver.refused(code, "POST", "/drivers/documents", papers(driver, changes)),
    refusedOnline: (code, driver) =>
      driver.refused(code, "POST", `/drivers/${driver.id}/online`, { online: true, lat: 26.6, lng: 81.36 })
  };
}

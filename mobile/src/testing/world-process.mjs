// The real backend with one online driver, in a process of its own because Jest's module system cannot load it.
import { startWorld } from "../../../backend/testing/world.mjs";

const world = await startWorld(null, { listen: true });
const driver = await world.driver({ name: "Test Driver" });
process.once("disconnect", () => world.close());
process.send({ url: world.url, driverToken: driver.token });

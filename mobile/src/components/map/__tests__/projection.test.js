import fc from "fast-check";
import { straightKm } from "@rules/distance.mjs";
import { fitted, panned, project, regionOf, scaleBar, viewOf } from "../projection";

const FRAME = { width: 328, height: 250 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const inIndia = fc.record({ lat: between(8, 34), lng: between(69, 96) });
const tripEnds = fc
  .tuple(inIndia, between(-1.5, 1.5), between(-1.5, 1.5))
  .map(([from, north, east]) => [from, { lat: from.lat + north, lng: from.lng + east }]);
const check = (...property) => fc.assert(fc.property(...property), { seed: 1 });

test("both ends of a trip are inside the frame, their true distance apart", () => {
  check(tripEnds, (ends) => {
    const view = fitted(ends, FRAME);
    const [a, b] = ends.map((end) => project(end, view, FRAME));
    for (const { x, y } of [a, b]) expect(x > 0 && x < FRAME.width && y > 0 && y < FRAME.height).toBe(true);
    const km = straightKm(...ends);
    expect(Math.abs(Math.hypot(a.x - b.x, a.y - b.y) * view.kmPerPx - km)).toBeLessThanOrEqual(km / 100 + 1e-6);
  });
});

test("the land follows the finger", () => {
  check(inIndia, between(-150, 150), between(-150, 150), (point, dx, dy) => {
    const { x, y } = project(point, panned({ ...point, kmPerPx: 0.04 }, dx, dy), FRAME);
    expect(Math.hypot(x - FRAME.width / 2 - dx, y - FRAME.height / 2 - dy)).toBeLessThan(0.5);
  });
});

test("a view survives the trip through Google's region", () => {
  const view = { lat: 26.6, lng: 81.36, kmPerPx: 0.04 };
  expect(viewOf(regionOf(view, FRAME), FRAME)).toEqual({ ...view, kmPerPx: expect.closeTo(0.04, 9) });
});

test("the scale shows a round distance", () => {
  expect([0.002, 0.04, 0.09, 1].map((kmPerPx) => scaleBar({ kmPerPx }).km)).toEqual([expect.closeTo(0.1), 2, 5, 50]);
});

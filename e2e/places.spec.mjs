import { button, expect, field, option, see, snap, test } from "./support/fixtures.mjs";

const find = async (rider, q) => (await rider.get(`/places?q=${encodeURIComponent(q)}`)).items;

test("the operator adds a market on a phone, and a rider finds it", async ({ world, open }) => {
  const page = await open(await world.operator(), { path: "/operator/places", language: "en" });
  await see(page, "No places of your own yet");
  await snap(page, "places-empty");
  await button(page, "Add a place").click();
  await button(page, "Save").click();
  await see(page, "Write it like 26.9313.");
  await snap(page, "places-form-errors");

  await field(page, "Name").fill("Navin Galla Mandi");
  await field(page, "Hindi name (optional)").fill("नवीन गल्ला मंडी");
  await option(page, "Market").click();
  await field(page, "District").fill("barabanki");
  await field(page, "State").fill("UP");
  await field(page, "Latitude").fill("81.21");
  await field(page, "Longitude").fill("26.95");
  await button(page, "Save").click();
  await see(page, "That position is outside India");
  await snap(page, "places-form-refused");

  await button(page, "Back").click();
  await see(page, "Drop these changes?");
  await button(page, "Go back").click();
  await field(page, "Latitude").fill("26,95");
  await field(page, "Longitude").fill("81.21");
  await button(page, "Save").click();
  await see(page, "Market · Barabanki, Uttar Pradesh");
  await snap(page, "places-list");

  const [found] = await find(await world.rider(), "नवीन गल्ला");
  expect(found).toMatchObject({ name: "Navin Galla Mandi", kind: "market", districtHi: "बाराबंकी", lat: 26.95 });
});

test("the operator corrects a bundled town on a laptop, in Hindi", async ({ world, open }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await open(await world.operator(), { path: "/operator/places", language: "hi", viewport });
  await field(page, "नाम या पिन कोड से खोजें").fill("ज़ैदपुर");
  await button(page, /ज़ैदपुर.*बाराबंकी/).click();
  await expect(field(page, "नाम")).toHaveValue("Zaidpur");
  await field(page, "अक्षांश").fill("26.8333");
  await snap(page, "places-wide");
  await field(page, "अक्षांश").press("Enter");
  await see(page, "अब सवारी ज़ैदपुर खोज सकती है");

  const found = await find(await world.rider(), "Zaidpur Barabanki");
  expect(found.filter(({ name }) => name === "Zaidpur").map(({ lat }) => lat)).toEqual([26.8333]);
});

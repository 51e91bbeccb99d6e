import { PICKUP } from "../backend/testing/samples.mjs";
import { button, expect, field, heading, option, see, snap, tab, test } from "./support/fixtures.mjs";
import { bookingsOf } from "./support/riding.mjs";

test("a whole trip between a rider and a driver, in Hindi", async ({ world, open }) => {
  test.slow();
  const sunita = await world.rider({ name: "सुनीता देवी", language: "hi" });
  const driver = await open(await world.driver({ name: "रमेश यादव", online: false }), { at: PICKUP, language: "hi" });
  const rider = await open(sunita, { at: PICKUP });
  await button(driver, "ऑनलाइन हों").click();
  await see(driver, "सवारी का इंतज़ार है");

  await expect(heading(rider, "नमस्ते, सुनीता")).toBeVisible();
  await see(rider, "जगह बदलें");
  await snap(rider, "hi-home");
  await button(rider, "कहाँ जाना है?").click();
  await field(rider, "गाँव, शहर या पिन कोड").fill("लखनऊ");
  await expect(button(rider, /^लखनऊ/).first()).toBeVisible();
  await snap(rider, "hi-search");
  await button(rider, /^लखनऊ/).first().click();

  await option(rider, /^सेडान/).click();
  const [fare] = /₹[\d,]+/.exec(await option(rider, /^सेडान/).innerText());
  await snap(rider, "hi-setup");
  await button(rider, "सेडान लेकर आगे बढ़ें").click();
  await field(rider, "ड्राइवर के लिए कोई बात").fill("साथ में दो बोरी हैं");
  await snap(rider, "hi-confirm");
  await button(rider, `${fare} में बुक करें`).click();
  await expect(heading(rider, "ड्राइवर खोज रहे हैं")).toBeVisible();
  await snap(rider, "hi-searching");

  await button(driver, "सवारी लें").click();
  await see(driver, "साथ में दो बोरी हैं");
  await see(rider, "रमेश यादव");
  await snap(rider, "hi-live");

  await button(driver, "पहुँच गए").click();
  await expect(heading(rider, "गाड़ी आ गई है")).toBeVisible();
  await snap(rider, "hi-arrived");
  await field(driver, "यात्रा का कोड").fill(await rider.getByTestId("start-code").innerText());
  await button(driver, "यात्रा शुरू करें").click();
  await expect(rider.getByTestId("start-code")).toBeHidden();
  await snap(rider, "hi-riding");

  await button(driver, "यात्रा खत्म करें").click();
  await button(driver, "हाँ, खत्म करें").click();
  await see(rider, "ड्राइवर को नकद दें");
  await see(rider, fare);
  await snap(rider, "hi-pay");
  await button(driver, "नकद मिल गया").click();
  await expect(heading(rider, "रसीद")).toBeVisible();

  await button(rider, "पीछे").click();
  await tab(rider, "मेरी यात्राएँ").click();
  await expect(button(rider, /पूरी हुई/)).toContainText(fare);
  await snap(rider, "hi-trips");
  expect(await bookingsOf(sunita)).toMatchObject([
    { status: "completed", payment: { status: "paid", method: "cash", amount: Number(fare.replace(/\D/g, "")) } }
  ]);
});

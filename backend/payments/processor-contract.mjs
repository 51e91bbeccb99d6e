import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { newReference } from "./processor-work.mjs";

const AMOUNT_PAISE = 46_000;

/**
 * The tests that a processor's adapter must pass. `settle(reference, result)` makes the processor's sandbox end that
 * order as "paid" or "failed", and gives the webhook that it sent, as `{ body: Buffer, headers }`.
 */
export function describeProcessorContract(name, { processor, settle, refundWaitMs = 60_000 }) {
  const call = (method, request) => processor[method](request, { signal: AbortSignal.timeout(10_000) });

  async function openOrder(reference = newReference()) {
    const webhookUrl = "https://taxi.example/payments/webhook";
    const order = await call("createOrder", { reference, amountPaise: AMOUNT_PAISE, method: "upi", webhookUrl });
    return { reference, ...order };
  }

  async function paidOrder() {
    const order = await openOrder();
    return { ...order, webhook: await settle(order.reference, "paid") };
  }

  const refundOf = ({ reference, orderId }, amountPaise) => ({
    reference,
    orderId,
    refundReference: newReference(),
    amountPaise
  });

  async function outcomeOf(refund) {
    const deadline = Date.now() + refundWaitMs;
    let { status } = await call("refund", refund);
    if (status === "pending") ({ status } = await call("getRefund", refund));
    while (status === "pending" && Date.now() < deadline) {
      await delay(1000);
      ({ status } = await call("getRefund", refund));
    }
    return status;
  }

  describe(`${name} keeps the processor contract`, () => {
    it("opens a pending order with an https checkout page", async () => {
      const { reference, orderId, checkoutUrl } = await openOrder();
      assert.match(orderId, /^\S{1,64}$/);
      assert.equal(new URL(checkoutUrl).protocol, "https:");
      assert.equal((await call("getOrder", { reference, orderId })).status, "pending");
    });

    it("gives the same order when a reference is repeated", async () => {
      const first = await openOrder();
      assert.equal((await openOrder(first.reference)).orderId, first.orderId);
    });

    it("calls an order that was never made unknown", async () => {
      assert.equal((await call("getOrder", { reference: newReference(), orderId: null })).status, "unknown");
    });

    it("reports a paid order with its amount in paise, by its reference alone", async () => {
      const { reference } = await paidOrder();
      const { status, amountPaise } = await call("getOrder", { reference, orderId: null });
      assert.deepEqual({ status, amountPaise }, { status: "paid", amountPaise: AMOUNT_PAISE });
    });

    it("reports a declined order as failed", async () => {
      const { reference, orderId } = await openOrder();
      await settle(reference, "failed");
      assert.equal((await call("getOrder", { reference, orderId })).status, "failed");
    });

    it("finds the reference in its own webhook, and refuses one without its signature", async () => {
      const { reference, webhook } = await paidOrder();
      assert.equal((await call("verifyWebhook", webhook)).reference, reference);
      assert.equal(await call("verifyWebhook", { body: webhook.body, headers: {} }), null);
      assert.equal(await call("verifyWebhook", { body: Buffer.from("not json"), headers: {} }), null);
    });

    it("refunds in parts, once for each refund reference, and never more than was paid", async () => {
      const order = await paidOrder();
      const half = refundOf(order, AMOUNT_PAISE / 2);
      assert.equal((await call("getRefund", half)).status, "unknown");
      assert.equal(await outcomeOf(half), "done");
      assert.equal(await outcomeOf(half), "done");
      assert.equal(await outcomeOf(refundOf(order, AMOUNT_PAISE / 2)), "done");
      assert.equal(await outcomeOf(refundOf(order, 100)), "failed");
    });
  });
}

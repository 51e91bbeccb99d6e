import { SECOND } from "../../rules/india-time.mjs";
import { templateKey } from "./dlt-templates.mjs";

const TIME_OUT = 10 * SECOND;
const UCS_2 = 2;

/** `mayArrive` marks a message that the gateway may yet send, and the carrier bill. */
const failure = (message, mayArrive) => Object.assign(new Error(message), { mayArrive });

/** The SMS port, on Kannel's HTTP interface. */
export function createKannel({ url, username, password, senderId, dlt }, timeOutMs = TIME_OUT) {
  function addressFor(message) {
    const address = new URL(url);
    if (address.pathname === "/") address.pathname = "/cgi-bin/sendsms";
    const fields = {
      username,
      password,
      from: senderId,
      to: message.to,
      text: message.text,
      charset: "UTF-8",
      validity: message.validityMin,
      // By content, not language: an English text may carry a driver's name in Hindi.
      ...(/[^\x20-\x7e]/.test(message.text) && { coding: UCS_2 }),
      ...(dlt && { "meta-data": `?smpp?pe=${dlt.entityId}&tpl=${dlt.templateIds[templateKey(message)]}` })
    };
    for (const [name, value] of Object.entries(fields)) address.searchParams.set(name, value);
    return address;
  }

  async function ask(address) {
    try {
      const response = await fetch(address, { signal: AbortSignal.timeout(timeOutMs), redirect: "manual" });
      return { status: response.status, answer: await response.text() };
    } catch (error) {
      // The address holds the password and the text, so nothing of the error but its kind goes on to the log.
      const kind = error.cause?.code ?? error.name;
      throw failure(`Kannel did not answer (${kind})`, kind === "TimeoutError");
    }
  }

  return {
    async send(message) {
      const { status, answer } = await ask(addressFor(message));
      if (status !== 202) throw failure(`Kannel refused the message (HTTP ${status})`, false);
      // A notice can wait in Kannel's queue for the carrier's link. Someone waiting for a code must be told.
      if (answer.startsWith("3:") && message.template === "sign_in_code") {
        throw failure("Kannel's link to the carrier is down", true);
      }
    }
  };
}

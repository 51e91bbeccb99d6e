import { SECOND } from "@rules/india-time.mjs";
import { errorText, translate } from "@/locales";
import { duration } from "@/locales/format";
import { serverNow } from "@/services/clock";
import { requestCode } from "@/state/account";
import { useWrite } from "@/state/reads";

/** `run(phone)` sends a code and gives `onSent` `{ phone, resendAt }`. `problem` says why it could not. */
export function useSendCode(onSent) {
  const sending = useWrite(
    async (phone) => {
      const { resendInSec } = await requestCode(phone);
      onSent({ phone, resendAt: serverNow() + resendInSec * SECOND });
    },
    { quiet: true }
  );
  return { ...sending, problem: sending.error && problemText(sending.error) };
}

function problemText(error) {
  const waitSec = error.details?.retryInSec;
  return waitSec ? translate("signIn.waitToResend", { wait: duration(waitSec * SECOND) }) : errorText(error);
}

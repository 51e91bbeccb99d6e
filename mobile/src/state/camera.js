import { useEffect, useEffectEvent, useState } from "react";
import { recoverPhoto, takePhoto } from "@/services/photos";
import { getKept, keepCopy, setKept } from "./kept";
import { useSession } from "./session";

const OPEN_SLOT = "cameraSlot";

/** Takes photos for one place in a form. `slot` names that place, so that a photo which outlived the app finds it. */
export function useCamera({ slot, front, onPhoto }) {
  const ownerId = useSession((session) => session.user?.id);
  const [busy, setBusy] = useState(() => getKept(OPEN_SLOT) === slot);
  const [error, setError] = useState(null);

  const receive = (taking) =>
    taking
      .then((photo) => photo && onPhoto(photo))
      .catch(setError)
      .finally(() => {
        keepCopy(OPEN_SLOT, undefined);
        setBusy(false);
      });

  const recover = useEffectEvent(() => receive(recoverPhoto({ ownerId })));
  useEffect(() => {
    if (getKept(OPEN_SLOT) === slot) recover();
  }, [slot]);

  function open() {
    setError(null);
    setBusy(true);
    // Storage writes in order, so once this is stored, so is everything that was typed before it.
    return receive(setKept(OPEN_SLOT, slot).then(() => takePhoto({ ownerId, front })));
  }

  return { open, busy, error };
}

import { useMemo } from "react";
import { newId } from "@/services/ids";
import { discardPhoto } from "@/services/photos";
import { DRAFT, draftFrom, latestPapers } from "./application-form";
import { getKept, setKept, useKept } from "./kept";
import { showError } from "./notify";
import { discardAction, enqueue, useQueue } from "./queue";
import { useUser } from "./user";

/** Takes photos that were sent ahead of the form out of the queue, unless they are already on their way. */
async function callBack(photos) {
  const ids = photos.map((photo) => photo?.id);
  const ahead = useQueue.getState().actions.filter(({ type }) => type === "upload");
  for (const { id, payload } of ahead) if (ids.includes(payload.photos.photo?.id)) await discardAction(id);
}

async function forget(photos) {
  await callBack(photos);
  photos.forEach(discardPhoto);
}

// The server sweeps away photos that wait too long for their form. Under new ids they go up again.
const toSendAfresh = (photos) =>
  Object.fromEntries(
    Object.entries(photos).map(([item, photo]) => [item, photo.uri ? { ...photo, id: newId() } : photo])
  );

export const useStoredDraft = () => useKept(DRAFT)[0];

/** The application being filled in, stored at every change. It starts from the papers last sent, if there are any. */
export function useApplicationDraft({ profile, unsent }) {
  const { id: driverId, name } = useUser();
  const stored = useStoredDraft();
  const fresh = useMemo(() => draftFrom(profile ? latestPapers(profile) : { name }), [profile, name]);
  const current = () => getKept(DRAFT) ?? fresh;
  const save = (changes) => setKept(DRAFT, { ...current(), ...changes });

  return {
    draft: stored ?? fresh,
    isStarted: Boolean(stored),
    move: (place) => save(place).catch(showError),
    type: (texts) => save({ typed: { ...current().typed, ...texts } }).catch(showError),

    /** With no `photo`, removes the item's. A new one starts to upload at once, while the driver types on. */
    async setPhoto(item, photo) {
      const { [item]: replaced, ...others } = current().photos;
      await save({ photos: photo ? { ...others, [item]: photo } : others });
      await forget([replaced]);
      if (photo) await enqueue("upload", { photos: { photo } });
    },

    async send() {
      if (unsent?.refusal?.code === "photo_missing") await save({ photos: toSendAfresh(current().photos) });
      if (unsent) await discardAction(unsent.id);
      const { typed, photos } = current();
      await callBack(Object.values(photos));
      await enqueue("documents", { driverId, typed, photos });
    },

    async discard() {
      const { photos } = current();
      if (unsent) await discardAction(unsent.id);
      await setKept(DRAFT, undefined);
      await forget(Object.values(photos));
    }
  };
}

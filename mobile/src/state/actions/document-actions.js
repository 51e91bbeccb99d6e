import { discardPhoto } from "@/services/photos";
import { DRAFT, papersFrom } from "../application-form";
import { keepCopy } from "../kept";
import { setRead } from "../query-client";

export const documentActions = {
  documents: {
    request: ({ typed }, { photoUrls }) => ({
      method: "post",
      url: "/drivers/documents",
      data: papersFrom(typed, photoUrls)
    }),
    // The draft stays too, so the driver corrects one field and sends again.
    onRefusal: "hold",
    reads: ({ driverId }) => [`/drivers/${driverId}`, "/me"],
    onSent(profile, { driverId, photos }) {
      setRead(`/drivers/${driverId}`, profile);
      keepCopy(DRAFT, undefined);
      Object.values(photos).forEach(discardPhoto);
    }
  }
};

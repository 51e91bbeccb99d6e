import { useQuery } from "@tanstack/react-query";
import { AppState } from "react-native";

import { instantOf } from "@rules/india-time.mjs";
import { translate } from "@/locales";
import { rupees, shortPlace } from "@/locales/format";
import { api } from "@/services/api";
import { buzz } from "@/services/buzz";
import { OFFER_POLL_MS } from "@/services/pace.mjs";
import { storeBooking } from "./booking-cache";
import { announce } from "./notify";
import { queryClient, refresh, setRead } from "./query-client";
import { useAtServerTime } from "./use-server-now";

let announcedId = null;
let isHomeInView = false;

/** For news that Driver home shows itself. */
export function announceAwayFromHome(text) {
  if (AppState.currentState === "background" || !isHomeInView) announce(text);
}

async function readOffers() {
  const offers = await api.get("/offers");
  const [offer] = offers.items;
  if (offer && offer.id !== announcedId) {
    announcedId = offer.id;
    buzz();
    announceAwayFromHome(
      translate("notices.offer", { fare: rupees(offer.fareEstimate), pickup: shortPlace(offer.pickup) })
    );
  }
  return offers;
}

/** A focus effect for the screen that shows offers: while it is in view, its card is announcement enough. */
export function whileOffersInView() {
  isHomeInView = true;
  return () => {
    isHomeInView = false;
  };
}

const offersQuery = { queryKey: ["/offers"], queryFn: readOffers };

/** For the position task, which runs with the screen off, when timers do not. */
export const checkOffers = () => queryClient.prefetchQuery({ ...offersQuery, staleTime: OFFER_POLL_MS - 1000 });

/** The driver's open offer, until the moment that it lapses. */
export function useOffer(isAvailable) {
  const { data } = useQuery({ ...offersQuery, enabled: isAvailable, refetchInterval: OFFER_POLL_MS });
  const offer = isAvailable ? data?.items[0] : undefined;
  return useAtServerTime((now) => Boolean(offer) && now < instantOf(offer.expiresAt)) ? offer : undefined;
}

// The offer's id makes a second tap, after a lost answer, the same request.
async function answerOffer(offer, answer) {
  try {
    const result = await api.post(`/offers/${offer.id}/${answer}`, { clientRequestId: offer.id });
    setRead("/offers", { items: [] });
    return result;
  } catch (error) {
    refresh("/offers", "/bookings");
    throw error;
  }
}

export async function acceptOffer(offer) {
  const booking = await answerOffer(offer, "accept");
  storeBooking(booking);
  return booking;
}

export const declineOffer = (offer) => answerOffer(offer, "decline");

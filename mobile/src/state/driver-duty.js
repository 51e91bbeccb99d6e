import { useEffect } from "react";
import { create } from "zustand";

import { isUnderWay } from "@rules/booking-states.mjs";
import { translate } from "@/locales";
import { api } from "@/services/api";
import { currentPace } from "@/services/link-quality";
import { allowNotifications } from "@/services/local-notifications";
import { currentPosition } from "@/services/location";
import { OFFER_POLL_MS, PACE } from "@/services/pace.mjs";
import { trackPosition } from "@/services/position-tracker";
import { useKnownBookings } from "./bookings";
import { checkNotices } from "./notice-feed";
import { announceAwayFromHome, checkOffers, useOffer } from "./offers";
import { getRead, refresh, setRead } from "./query-client";
import { flushQueue } from "./queue";
import { useRead } from "./reads";
import { useSession } from "./session";

// Readings never come exactly on time, and one that is a moment early must not wait a whole turn more.
const EARLY_MS = 1000;
const FRESH_POSITION_MS = 60_000;

/** The phone's last reading, and whether the location permission has been taken away. */
export const useDuty = create(() => ({ position: null, readAt: 0, locationLost: false }));

const profilePath = () => `/drivers/${useSession.getState().user?.id}`;

/** Where the driver is, if the phone knows it now. */
export function freshPosition() {
  const { position, readAt } = useDuty.getState();
  return position && Date.now() - readAt < FRESH_POSITION_MS ? position : undefined;
}

export async function setOnline(online) {
  const path = profilePath();
  const position = online ? await currentPosition() : null;
  if (online) {
    useDuty.setState({ position, readAt: Date.now(), locationLost: false });
    await allowNotifications(translate("notices.channel"));
  }
  try {
    setRead(path, await api.post(`${path}/online`, { online, ...position }));
  } catch (error) {
    // Off duty the profile is not polled, so a refusal may be the first word of a suspension.
    if (error.status) refresh(path);
    throw error;
  }
}

/** Whether the driver is online, as the server last said, and the trip that they are on. */
export function useDriverState() {
  const id = useSession((session) => session.user?.id);
  const { data: profile } = useRead(`/drivers/${id}`, { keep: true });
  const trip = useKnownBookings().find(isUnderWay);
  const locationLost = useDuty((duty) => duty.locationLost);
  const online = Boolean(profile?.online) && !locationLost;
  return { profile, trip, online, locationLost, isAvailable: online && !trip };
}

function positionSender(path) {
  let sentAt = -Infinity;
  let sending = false;
  // Positions are never queued: one that cannot go now is replaced by the next.
  return async (position) => {
    if (sending || Math.abs(Date.now() - sentAt) < currentPace().position - EARLY_MS) return;
    sending = true;
    sentAt = Date.now();
    const answer = await api
      .request({ method: "post", url: `${path}/location`, data: position, clientRequestId: null })
      .catch(() => null);
    sending = false;
    if (answer?.online === false && getRead(path)?.online) refresh(path);
  };
}

function loseLocation() {
  if (useDuty.getState().locationLost) return;
  useDuty.setState({ locationLost: true, position: null });
  announceAwayFromHome(translate("notices.location_lost"));
}

let wantsOffers = false;

function startDuty() {
  const sendPosition = positionSender(profilePath());
  return trackPosition({
    everyMs: OFFER_POLL_MS,
    notice: { title: translate("notices.onDutyTitle"), body: translate("notices.onDutyBody") },
    onDenied: loseLocation,
    // With the screen off, each reading is the only heartbeat that the app gets, so it carries all of the driver's work.
    onPosition(position) {
      useDuty.setState({ position, readAt: Date.now(), locationLost: false });
      return Promise.all([sendPosition(position), wantsOffers && checkOffers(), checkNotices(), flushQueue()]);
    }
  });
}

/** Sends positions and listens for offers while the driver is online or on a trip, whatever screen is open. */
export function useDriverDuty() {
  const { profile, online, trip, isAvailable, locationLost } = useDriverState();
  const onDuty = online || Boolean(trip);
  const mustGoOffline = Boolean(profile?.online) && locationLost;
  useOffer(isAvailable);

  useEffect(() => {
    wantsOffers = isAvailable;
  }, [isAvailable]);

  useEffect(() => (onDuty ? startDuty() : undefined), [onDuty]);

  useEffect(() => {
    if (!mustGoOffline) return undefined;
    const goOffline = () => setOnline(false).catch(() => {});
    goOffline();
    const timer = setInterval(goOffline, PACE.weak.position);
    return () => clearInterval(timer);
  }, [mustGoOffline]);

  useEffect(() => () => useDuty.setState(useDuty.getInitialState()), []);
}

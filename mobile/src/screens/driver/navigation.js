import { router } from "expo-router";

import { stepOfItem } from "@/state/application-form";

export const goHome = () => router.dismissTo("/driver");

export const openTrip = (booking) => router.push(`/driver/trip/${booking.id}`);

export const openForm = (params = {}) => router.push({ pathname: "/driver/onboarding", params });

/** Opens the form at one item of the papers, or with none at its last look. */
export const openFormAt = (item) => openForm(item ? { step: stepOfItem(item), item } : { step: "check" });

import { router } from "expo-router";

export const goHome = () => router.dismissTo("/driver");

export const openTrip = (booking) => router.push(`/driver/trip/${booking.id}`);

export const openForm = (step) => router.push({ pathname: "/driver/onboarding", params: step ? { step } : {} });

export { TripsScreen as default } from "@/screens/rider/trips/trips-screen";

export { TripScreen as default } from "@/screens/rider/trip/trip-screen";

export { TripEndScreen as default } from "@/screens/rider/place-screen";

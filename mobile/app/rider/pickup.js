export { PickupScreen as default } from "@/screens/rider/place-screen";

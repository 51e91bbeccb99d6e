export { DriverTripScreen as default } from "@/screens/driver/trip/trip-screen";

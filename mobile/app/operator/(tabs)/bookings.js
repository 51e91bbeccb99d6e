export { BookingsScreen as default } from "@/screens/operator/bookings/bookings-screen";

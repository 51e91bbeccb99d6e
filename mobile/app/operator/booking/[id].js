export { BookingScreen as default } from "@/screens/operator/bookings/booking-screen";

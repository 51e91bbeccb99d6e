export { ConfirmScreen as default } from "@/screens/rider/booking/confirm-screen";

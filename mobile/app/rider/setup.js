export { SetupScreen as default } from "@/screens/rider/booking/setup-screen";

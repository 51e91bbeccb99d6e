export { RateScreen as default } from "@/screens/rider/rate-screen";

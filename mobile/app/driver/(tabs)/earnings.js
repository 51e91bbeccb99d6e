export { EarningsScreen as default } from "@/screens/driver/earnings/earnings-screen";

export { TollScreen as default } from "@/screens/payments/toll-screen";

export { PayScreen as default } from "@/screens/payments/pay-screen";

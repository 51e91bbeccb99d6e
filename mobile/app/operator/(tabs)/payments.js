export { PaymentsScreen as default } from "@/screens/operator/payments/payments-screen";

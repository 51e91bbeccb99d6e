export { PaymentScreen as default } from "@/screens/operator/payments/payment-detail";

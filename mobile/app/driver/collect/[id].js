export { CollectScreen as default } from "@/screens/payments/collect-screen";

export { ReviewScreen as default } from "@/screens/operator/drivers/review-screen";

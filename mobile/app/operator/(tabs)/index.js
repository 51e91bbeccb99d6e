export { DriversScreen as default } from "@/screens/operator/drivers/drivers-screen";

export { DriverHomeScreen as default } from "@/screens/driver/home/home-screen";

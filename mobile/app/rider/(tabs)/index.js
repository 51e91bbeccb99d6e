export { HomeScreen as default } from "@/screens/rider/home/home-screen";

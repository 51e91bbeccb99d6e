export { StatusScreen as default } from "@/screens/driver/verification/status-screen";

export { FaresScreen as default } from "@/screens/operator/fares/fares-screen";

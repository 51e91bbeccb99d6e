export { FareChangesScreen as default } from "@/screens/operator/fares/fare-changes-screen";

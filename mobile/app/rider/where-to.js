export { WhereToScreen as default } from "@/screens/rider/place-screen";

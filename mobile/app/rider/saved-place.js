export { SetPlaceScreen as default } from "@/screens/profile/set-place-screen";

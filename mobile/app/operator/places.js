export { PlacesScreen as default } from "@/screens/operator/places/places-screen";

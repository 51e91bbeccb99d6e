export { SavedPlacesScreen as default } from "@/screens/profile/saved-places-screen";

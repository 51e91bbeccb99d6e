export { PrivacyScreen as default } from "@/screens/profile/privacy-screen";

export { OnboardingScreen as default } from "@/screens/driver/verification/onboarding-screen";

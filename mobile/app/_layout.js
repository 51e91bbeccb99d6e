import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { AppFrame } from "@/components/app-frame";
import { stackOptions } from "@/components/role-stack";
import { fontFiles } from "@/design/fonts";
import { startCrashReports } from "@/services/crash-reports";
import { DataProvider } from "@/state/data-provider";

export { CrashScreen as ErrorBoundary } from "@/screens/crash-screen";

startCrashReports();

export default function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <DataProvider>
      {(fontsLoaded || fontError) && (
        <AppFrame>
          <Stack screenOptions={{ ...stackOptions, animation: "fade" }} />
        </AppFrame>
      )}
    </DataProvider>
  );
}

import { OnlyAt } from "@/components/role-stack";
import { KeepAccountScreen } from "@/screens/profile/keep-account-screen";

export default function KeepAccountRoute() {
  return (
    <OnlyAt path="/keep-account">
      <KeepAccountScreen />
    </OnlyAt>
  );
}

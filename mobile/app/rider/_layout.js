import { RoleStack } from "@/components/role-stack";

export const unstable_settings = { anchor: "(tabs)" };

export default function RiderLayout() {
  return <RoleStack role="rider" />;
}

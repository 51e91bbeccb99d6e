import { RoleStack } from "@/components/role-stack";

export const unstable_settings = { anchor: "(tabs)" };

export default function OperatorLayout() {
  return <RoleStack role="operator" />;
}

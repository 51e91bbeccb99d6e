import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Headset from "lucide-react-native/icons/headset";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Card } from "@/components/card";
import { Field } from "@/components/field";
import { Icon } from "@/components/icon";
import { Screen } from "@/components/screen";
import { Heading } from "@/components/text";
import { useText } from "@/locales";
import { signOut, updateUser } from "@/state/account";
import { useWrite } from "@/state/reads";

export const ROLE_ICONS = { rider: User, driver: CarTaxiFront, operator: Headset };

export function RoleStep() {
  const t = useText();
  const [name, setName] = useState("");
  const choosing = useWrite((role) => updateUser({ role, name: name.trim() || undefined }));
  return (
    <Screen back={() => signOut()} title={t("signIn.welcome")}>
      <Field
        label={t("signIn.name")}
        autoComplete="name"
        value={name}
        onChangeText={setName}
        maxLength={TEXT_LIMITS.name}
      />
      <Heading>{t("signIn.chooseRole")}</Heading>
      {["rider", "driver"].map((role) => (
        <Card
          key={role}
          icon={ROLE_ICONS[role]}
          tone={role === "rider" ? "accent" : "violet"}
          title={t(`common.roles.${role}`)}
          subtitle={t(`signIn.roleHints.${role}`)}
          right={<Icon icon={ChevronRight} />}
          onPress={() => choosing.run(role)}
        />
      ))}
    </Screen>
  );
}

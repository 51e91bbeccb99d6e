import { router } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import IdCard from "lucide-react-native/icons/id-card";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LogOut from "lucide-react-native/icons/log-out";
import MapPinned from "lucide-react-native/icons/map-pinned";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Pencil from "lucide-react-native/icons/pencil";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { formatPhone } from "@rules/phone.mjs";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { Button, IconButton } from "@/components/button";
import { CallOfficeTile } from "@/components/call-office-tile";
import { Card } from "@/components/card";
import { useConfirm } from "@/components/confirm";
import { Screen } from "@/components/screen";
import { Choice, Tile } from "@/components/tile";
import { useLanguage, useText } from "@/locales";
import { signOut } from "@/state/account";
import { changeLanguage, changeName } from "@/state/profile";
import { useUnsentCount } from "@/state/queue";
import { useUser } from "@/state/user";
import { DeleteDataButton } from "./delete-data-button";
import { NameDialog } from "./name-dialog";
import { SwitchRoleTile } from "./switch-role-tile";

const PRIVACY = { name: "privacy", icon: LockKeyhole, href: "/privacy" };
const LINKS = {
  rider: [{ name: "savedPlaces", icon: Bookmark, href: "/rider/saved-places" }, PRIVACY],
  driver: [{ name: "documents", icon: IdCard, href: "/driver/status" }, PRIVACY],
  operator: [
    { name: "places", icon: MapPinned, href: "/operator/places" },
    { name: "comments", icon: MessageSquareText, href: "/operator/comments" },
    PRIVACY
  ]
};

export function ProfileScreen() {
  const t = useText();
  const language = useLanguage();
  const user = useUser();
  if (!user) return null;
  const languages = Object.entries(t("common.languages")).map(([value, label]) => ({ value, label }));
  return (
    <Screen brand title={t("common.tabs.profile")} subtitle={t(`common.roles.${user.role}`)}>
      <NameCard user={user} />
      <Choice label={t("profile.language")} options={languages} value={language} onChange={changeLanguage} />
      {LINKS[user.role].map(({ name, icon, href }) => (
        <Tile
          key={name}
          icon={icon}
          title={t(`profile.links.${name}.title`)}
          subtitle={t(`profile.links.${name}.subtitle`)}
          onPress={() => router.push(href)}
        />
      ))}
      {user.role !== "operator" && (
        <>
          <CallOfficeTile />
          <SwitchRoleTile from={user.role} />
        </>
      )}
      <SignOutButton />
      <DeleteDataButton role={user.role} />
    </Screen>
  );
}

function NameCard({ user }) {
  const t = useText();
  const [editing, setEditing] = useState(false);
  const save = async (name) => (await changeName(name)) && setEditing(false);
  return (
    <Card
      icon={User}
      tone="violet"
      isName
      titleSize="body"
      title={user.name ?? t("profile.noName")}
      subtitle={formatPhone(user.phone)}
      right={<IconButton icon={Pencil} label={t("profile.changeName")} onPress={() => setEditing(true)} />}
    >
      {editing && (
        <NameDialog
          title={t("profile.changeName")}
          label={t("profile.yourName")}
          hint={t(`profile.nameHints.${user.role}`)}
          initial={user.name}
          maxLength={TEXT_LIMITS.name}
          autoComplete="name"
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

function SignOutButton() {
  const t = useText();
  const confirm = useConfirm();
  const unsent = useUnsentCount();

  async function leave() {
    const question = {
      title: t("profile.unsent.title", { count: unsent }),
      message: t("profile.unsent.message"),
      confirmLabel: t("profile.unsent.signOut"),
      cancelLabel: t("profile.unsent.stay"),
      danger: true
    };
    if (unsent === 0 || (await confirm(question))) await signOut();
  }

  return <Button kind="secondary" icon={LogOut} label={t("profile.signOut")} onPress={leave} />;
}

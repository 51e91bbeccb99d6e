import { CallButton } from "@/components/call-button";
import { Caption } from "@/components/caption";
import { useText } from "@/locales";
import { dotted, phoneText, plateText } from "./texts";

/** Someone on a trip, and a button that calls them. With no name, their role stands in for it. */
export function Person({ role, name, phone, regNo }) {
  const t = useText();
  const roleName = t(`common.roles.${role}`);
  const details = dotted(name && roleName, phoneText(phone));
  return (
    <Caption
      title={name || roleName}
      subtitle={[details, plateText(regNo)].filter(Boolean).join("\n")}
      right={Boolean(phone) && <CallButton name={name || roleName} phone={phone} />}
    />
  );
}

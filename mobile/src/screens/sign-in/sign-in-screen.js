import { useState } from "react";
import { OnlyAt } from "@/components/role-stack";
import { useSession } from "@/state/session";
import { CodeStep } from "./code-step";
import { LanguageStep } from "./language-step";
import { PhoneStep } from "./phone-step";
import { RoleStep } from "./role-step";

export function SignInScreen() {
  return (
    <OnlyAt path="/sign-in">
      <Steps />
    </OnlyAt>
  );
}

function Steps() {
  const { language, token } = useSession();
  if (!language) return <LanguageStep />;
  return token ? <RoleStep /> : <PhoneAndCode />;
}

function PhoneAndCode() {
  const [typed, setTyped] = useState("");
  const [sent, setSent] = useState(null);
  const [isAtCode, setAtCode] = useState(false);

  function showCodeStep(sending) {
    setSent(sending);
    setAtCode(true);
  }

  if (isAtCode) return <CodeStep sent={sent} onSent={setSent} onBack={() => setAtCode(false)} />;
  return <PhoneStep typed={typed} onType={setTyped} sent={sent} onSent={showCodeStep} />;
}

import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Hourglass from "lucide-react-native/icons/hourglass";
import IdCard from "lucide-react-native/icons/id-card";
import Pencil from "lucide-react-native/icons/pencil";
import Send from "lucide-react-native/icons/send";
import Upload from "lucide-react-native/icons/upload";
import { expiringPapers } from "@rules/driver-papers.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Notice } from "@/components/notice";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { errorText, useText } from "@/locales";
import { dayAndTime, fullDate } from "@/locales/format";
import { openForm, openFormAt } from "@/screens/driver/navigation";
import { expiryText, itemNames, reasonText } from "@/screens/papers/paper-texts";
import { STANDING_LOOKS } from "@/screens/papers/standing-looks";
import { useStoredDraft } from "@/state/application-draft";
import { editedItems, firstItemOf, itemOfField } from "@/state/application-form";
import { useDriverProfile } from "@/state/driver-profile";
import { usePhotoProgress } from "@/state/queue";

/** Where the driver stands, and what to do next. Unless `inFull`, it says nothing when all is well. */
export function VerificationCard({ inFull }) {
  const { profile, standing, unsent, now } = useDriverProfile();
  if (unsent?.refusal) return <NotSent refusal={unsent.refusal} />;
  if (unsent) return <Sending photos={Object.values(unsent.payload.photos).filter((photo) => photo.uri)} />;
  if (standing === "none") return <Invitation />;
  if (!profile) return null;
  const isApproved = profile.status === "approved";
  return (
    <>
      {(inFull || standing !== "approved") && <Standing profile={profile} standing={standing} inFull={inFull} />}
      {standing !== "rejected" && profile.review === "rejected" && <RenewalRejected profile={profile} />}
      {standing !== "pending" && profile.review === "waiting" && <RenewalWaiting />}
      {isApproved && <Expiries expiries={expiringPapers(profile, now)} profile={profile} />}
      {profile.review !== "rejected" && <UnsentChanges profile={profile} />}
    </>
  );
}

// A driver who typed a new UPI ID and left the form would otherwise wait for a review that never comes.
function UnsentChanges({ profile }) {
  const t = useText();
  const draft = useStoredDraft();
  if (!draft || editedItems(draft, profile).length === 0) return null;
  return (
    <Notice icon={Pencil} message={t("verification.changesUnsent")}>
      <Button kind="secondary" icon={Send} label={t("verification.checkAndSend")} onPress={() => openFormAt()} />
    </Notice>
  );
}

function Invitation() {
  const t = useText();
  const label = t(useStoredDraft() ? "verification.invite.resume" : "verification.invite.start");
  return (
    <Card icon={IdCard} title={t("verification.invite.title")} subtitle={t("verification.invite.subtitle")}>
      <Text tone="secondary">{t("verification.invite.message")}</Text>
      <Button icon={Camera} label={label} onPress={() => openForm()} />
    </Card>
  );
}

function Sending({ photos }) {
  const t = useText();
  const progress = usePhotoProgress();
  const shares = photos.map(({ id }) => progress[id] ?? 0);
  const done = shares.filter((share) => share === 1).length;
  const title = t("verification.sending.title");
  const subtitle = photos.length > 0 && t("verification.sending.photos", { done, total: photos.length });
  return (
    <Card icon={Upload} title={title} subtitle={subtitle}>
      <ProgressBar label={title} share={shares.reduce((sum, share) => sum + share, 0) / (photos.length + 0.2)} />
      <Text tone="secondary">{t("verification.sending.message")}</Text>
    </Card>
  );
}

function NotSent({ refusal }) {
  const t = useText();
  const item = itemOfField(refusal.details?.field);
  return (
    <Card {...STANDING_LOOKS.rejected} highlight="danger" title={t("verification.notSent")}>
      <Text>{refusal.code === "photo_missing" ? t("verification.photoLost") : errorText(refusal)}</Text>
      <Button icon={Pencil} label={t("verification.fix")} onPress={() => openFormAt(item)} />
    </Card>
  );
}

function Standing({ profile, standing, inFull }) {
  const t = useText();
  const subtitles = {
    pending: () => t("verification.sentAt", { when: dayAndTime(profile.submittedAt) }),
    approved: () => t("verification.badge.checkedOn", { date: fullDate(profile.approvedAt) })
  };
  const look = STANDING_LOOKS[standing];
  return (
    <Card
      {...look}
      highlight={look.tone}
      title={t(`verification.standing.${standing}`)}
      subtitle={subtitles[standing]?.()}
    >
      {standing === "suspended" && <Text bold>{reasonText(profile.suspendReason)}</Text>}
      {standing === "rejected" ? (
        <Faults profile={profile} />
      ) : (
        <Text tone="secondary">{t(`verification.advice.${standing}`)}</Text>
      )}
      {!inFull && standing === "pending" && (
        <Button
          kind="secondary"
          icon={FileText}
          label={t("verification.seePapers")}
          onPress={() => router.push("/driver/status")}
        />
      )}
    </Card>
  );
}

function Faults({ profile: { rejectReason, rejectItems } }) {
  const t = useText();
  return (
    <>
      <Text bold>{reasonText(rejectReason)}</Text>
      {rejectItems.length > 0 && (
        <Text tone="secondary">{t("verification.toFix", { items: itemNames(rejectItems) })}</Text>
      )}
      <Button icon={Pencil} label={t("verification.fix")} onPress={() => openFormAt(firstItemOf(rejectItems))} />
    </>
  );
}

function RenewalRejected({ profile }) {
  const t = useText();
  return (
    <Card {...STANDING_LOOKS.rejected} tone="caution" title={t("verification.renewalRejected")}>
      <Faults profile={profile} />
    </Card>
  );
}

function RenewalWaiting() {
  const t = useText();
  return <Notice icon={Hourglass} message={t("verification.renewalWaiting")} />;
}

function Expiries({ expiries, profile }) {
  const t = useText();
  const isRenewed = ({ paper, expiresOn }) =>
    profile.review === "waiting" && profile.renewal[`${paper}ExpiresOn`] > expiresOn;
  return expiries
    .filter((expiry) => !isRenewed(expiry))
    .map(({ paper, daysLeft }) => (
      <Notice key={paper} tone={daysLeft < 0 ? "danger" : "caution"} title={expiryText(paper, daysLeft)}>
        <Button kind="secondary" icon={Camera} label={t("verification.renew")} onPress={() => openFormAt(paper)} />
      </Notice>
    ));
}

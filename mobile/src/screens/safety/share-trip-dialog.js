import { setStringAsync } from "expo-clipboard";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { shareText } from "@/services/share-text";
import { useOwnPosition, useShareLink } from "@/state/safety";
import { tripMessage } from "./trip-message";

export function ShareTripButton({ booking }) {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="quiet" icon={Share2} label={t("profile.share.title")} onPress={() => setOpen(true)} />
      {isOpen && <ShareTripDialog booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}

export function ShareTripDialog({ booking, urgent, onClose, children }) {
  const t = useText();
  const link = useShareLink(booking.id);
  const message = tripMessage({ booking, position: useOwnPosition(), url: link.data, urgent });
  const [copied, setCopied] = useState(false);

  async function send() {
    if (!(await shareText(message))) setCopied(await setStringAsync(message));
  }

  return (
    <Dialog
      title={t("profile.share.title")}
      onClose={onClose}
      actions={
        <>
          <Button icon={Share2} label={t("profile.share.send")} onPress={send} />
          <Button kind="secondary" label={t("common.close")} onPress={onClose} />
        </>
      }
    >
      {children}
      <Tile>
        <Text selectable size="small" tone="secondary">
          {message}
        </Text>
      </Tile>
      {!link.data && (
        <Text size="small" tone="caution">
          {link.error ? t("profile.share.noLink") : t("profile.share.gettingLink")}
        </Text>
      )}
      {copied && <Notice tone="good" message={t("profile.share.copied")} />}
    </Dialog>
  );
}

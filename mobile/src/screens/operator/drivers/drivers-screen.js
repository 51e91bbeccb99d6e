import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import Search from "lucide-react-native/icons/search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { MINUTE } from "@rules/india-time.mjs";
import { List } from "@/components/list";
import { Chips } from "@/components/pill";
import { Screen } from "@/components/screen";
import { useIsWide } from "@/components/screen-size";
import { SearchField } from "@/components/search-field";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { fieldText } from "@/screens/papers/paper-texts";
import { useDriverList, useWaitingDriverCount } from "@/state/driver-queue";
import { useAfterPause } from "@/state/use-after-pause";
import { useServerNow } from "@/state/use-server-now";
import { NothingOpen } from "../nothing-open";
import { dotted, plateText } from "../texts";
import { Portrait, StatusLine } from "./driver-summary";
import { Decision, ReviewPane } from "./review-screen";

const FILTERS = ["waiting", "approved", "rejected", "suspended"];

export function DriversScreen() {
  const t = useText();
  const isWide = useIsWide();
  const now = useServerNow(MINUTE);
  const [status, setStatus] = useState("waiting");
  const [typed, setTyped] = useState("");
  const [openId, setOpenId] = useState(null);
  const q = useAfterPause(typed.trim());
  const drivers = useDriverList({ status, q });
  const waiting = useWaitingDriverCount();
  const open = (id) => (isWide ? setOpenId(id) : router.push(`/operator/driver/${id}`));
  const placeholder = (icon, name) => ({
    icon,
    title: t(`verification.queue.${name}.title`),
    message: t(`verification.queue.${name}.message`)
  });

  return (
    <Screen
      brand
      wide
      scroll={false}
      title={t("common.tabs.drivers")}
      subtitle={waiting !== undefined && t("verification.queue.waiting", { count: waiting })}
      detailFooter={openId && <Decision key={openId} id={openId} />}
      detail={
        openId ? (
          <ReviewPane key={openId} id={openId} />
        ) : (
          <NothingOpen list={drivers} {...placeholder(ShieldCheck, "choose")} />
        )
      }
    >
      <SearchField label={t("verification.queue.search")} value={typed} onChangeText={setTyped} />
      {!q && (
        <Chips
          label={t("verification.queue.filter")}
          value={status}
          onChange={setStatus}
          options={FILTERS.map((value) => ({
            value,
            label: t(`verification.status.${value}`),
            count: value === "waiting" && waiting
          }))}
        />
      )}
      <List
        key={q || status}
        query={drivers}
        keyOf={(driver) => driver.userId}
        empty={q ? placeholder(Search, "notFound") : placeholder(Inbox, status === "waiting" ? "clear" : "none")}
        renderItem={(driver) => (
          <Tile
            left={<Portrait driver={driver} />}
            isName
            title={driver.name}
            subtitle={dotted(fieldText(driver, "vehicle.vehicleClass"), plateText(driver.vehicle.regNo))}
            onPress={() => open(driver.userId)}
            selected={isWide ? driver.userId === openId : undefined}
            style={styles.row}
          >
            <StatusLine driver={driver} now={now} />
          </Tile>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.block }
});

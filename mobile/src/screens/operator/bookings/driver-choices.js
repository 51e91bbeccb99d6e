import Phone from "lucide-react-native/icons/phone";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { call } from "@/components/call-button";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Pill } from "@/components/pill";
import { Awaiting } from "@/components/placeholder";
import { useIsCramped } from "@/components/screen-size";
import { SearchField } from "@/components/search-field";
import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { translate, useText } from "@/locales";
import { distance, timeAgo } from "@/locales/format";
import { useCandidates } from "@/state/operator-bookings";
import { useAfterPause } from "@/state/use-after-pause";
import { dotted, phoneText, plateText, unbroken } from "../texts";

const SHOWN_AT_FIRST = 5;

/** Drivers who can take a booking, nearest first, and then why others cannot. */
export function DriverChoices({ bookingId, busy, onChoose }) {
  const t = useText();
  const [typed, setTyped] = useState("");
  const [showsAll, setShowsAll] = useState(false);
  const q = useAfterPause(typed.trim());
  const query = useCandidates(bookingId, q);
  const drivers = query.data?.items;
  const shown = showsAll ? drivers : drivers?.slice(0, SHOWN_AT_FIRST);
  const unsuitable = shown?.filter(({ problem }) => problem);

  return (
    <>
      <Heading>{t("operator.drivers.title")}</Heading>
      <SearchField label={t("operator.drivers.search")} value={typed} onChangeText={setTyped} />
      {!drivers && <Awaiting query={query} />}
      {drivers?.every(({ problem }) => problem) && (
        <Notice tone="caution" message={q ? t("operator.drivers.noMatch") : t("operator.drivers.none")} />
      )}
      {shown
        ?.filter(({ problem }) => !problem)
        .map((driver) => (
          <Suitable key={driver.userId} driver={driver} busy={busy} onChoose={() => onChoose(driver)} />
        ))}
      {unsuitable?.length > 0 && <Heading tone="secondary">{t("operator.drivers.unsuitable")}</Heading>}
      {unsuitable?.map((driver) => (
        <Tile key={driver.userId} title={driver.name} subtitle={vehicleOf(driver)}>
          <Text size="small" tone="caution">
            {t(`operator.drivers.problems.${driver.problem}`)}
          </Text>
        </Tile>
      ))}
      {shown?.length < drivers?.length && (
        <Button kind="quiet" label={t("common.showMore")} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

const vehicleOf = ({ vehicleClass, seats, regNo }) =>
  dotted(translate(`common.vehicle.${vehicleClass}`), translate("common.seats", { count: seats }), plateText(regNo));

function Suitable({ driver, busy, onChoose }) {
  const t = useText();
  const isCramped = useIsCramped();
  const { name, phone, regNo, online, ratingAvg, distanceKm, lastSeenAt } = driver;
  const whereabouts = lastSeenAt
    ? t("operator.drivers.away", { distance: distance(distanceKm), ago: timeAgo(lastSeenAt) })
    : t("operator.drivers.neverSeen");
  const duty = <Pill tone={online ? "good" : "secondary"} label={t(online ? "driver.online" : "driver.offline")} />;
  // The number is written out because a laptop cannot dial it.
  const numbers = dotted(phoneText(phone), plateText(regNo));
  return (
    <Tile
      title={ratingAvg ? `${name}  ${unbroken(`★ ${ratingAvg.toFixed(1)}`)}` : name}
      subtitle={`${numbers}\n${whereabouts}`}
      right={!isCramped && duty}
      style={styles.tile}
    >
      {isCramped && duty}
      <Row even>
        <Button
          kind="secondary"
          icon={!isCramped && Phone}
          label={t("common.call")}
          aria-label={t("common.callPerson", { name })}
          onPress={() => call(phone)}
        />
        <Button
          label={t("operator.actions.assign.confirm")}
          aria-label={t("operator.drivers.assign", { name })}
          disabled={busy}
          onPress={onChoose}
        />
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: space.block }
});

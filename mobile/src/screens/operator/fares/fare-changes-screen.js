import History from "lucide-react-native/icons/history";
import { AmountLine } from "@/components/amount-line";
import { List } from "@/components/list";
import { Screen } from "@/components/screen";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { dayAndTime } from "@/locales/format";
import { usePagedList } from "@/state/reads";
import { dotted, phoneText } from "../texts";
import { partName, settingText } from "./fare-preview";

export function FareChangesScreen() {
  const t = useText();
  const changes = usePagedList("/operator/fare-changes");
  return (
    <Screen back scroll={false} title={t("operator.fares.changes")}>
      <List
        query={changes}
        renderItem={(change) => <Change {...change} />}
        empty={{ icon: History, title: t("operator.fares.noChanges"), message: t("operator.fares.noChangesHint") }}
      />
    </Screen>
  );
}

function Change({ vehicleClass, changes, operatorName, operatorPhone, createdAt }) {
  const t = useText();
  return (
    <Tile
      title={vehicleClass ? partName(vehicleClass) : t("operator.fares.allClasses")}
      subtitle={dotted(dayAndTime(createdAt), operatorName, phoneText(operatorPhone))}
    >
      {changes.map(({ name, from, to }) => (
        <AmountLine
          key={name}
          label={t(`operator.fares.settings.${name}`)}
          value={t("operator.fares.fromTo", { from: settingText(name, from), to: settingText(name, to) })}
        />
      ))}
    </Tile>
  );
}

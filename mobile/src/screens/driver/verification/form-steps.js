import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";
import { OPTIONAL_PAPERS, PAPER_LIMITS } from "@rules/driver-papers.mjs";
import { TEXT_LIMITS } from "@rules/text-limits.mjs";
import { CLASS_SEATS, VEHICLE_CLASSES } from "@rules/vehicles.mjs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column } from "@/components/layout";
import { Problem } from "@/components/problem";
import { useRevealed } from "@/components/scroller";
import { Stepper } from "@/components/stepper";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { space } from "@/design/tokens";
import { useText } from "@/locales";
import { fieldLabel, sectionNamed } from "@/screens/papers/paper-texts";
import { previewOf } from "@/state/application-form";
import { showError } from "@/state/notify";
import { ExpiryField, ItemPhoto, NumberField, TypedField } from "./form-fields";
import { PaperList } from "./paper-list";

function SectionCard({ name, ...card }) {
  const t = useText();
  return <Card icon={sectionNamed(name).icon} title={t(`verification.section.${name}`)} {...card} />;
}

function YouStep({ form }) {
  const t = useText();
  return (
    <SectionCard name="portrait" subtitle={t("verification.form.ridersSee")}>
      <TypedField form={form} field="name" autoCapitalize="words" autoComplete="name" maxLength={TEXT_LIMITS.name} />
      <ItemPhoto form={form} item="portrait" />
      <TypedField optional form={form} field="experienceYears" inputMode="numeric" maxLength={4} />
    </SectionCard>
  );
}

function LicenceStep({ form }) {
  const t = useText();
  return (
    <SectionCard name="licence" subtitle={t("verification.form.operatorsSee")}>
      <NumberField form={form} field="licenceNo" placeholder="UP41 20150012345" />
      <ItemPhoto form={form} item="licence" />
      <ExpiryField form={form} paper="licence" />
    </SectionCard>
  );
}

function VehicleStep({ form }) {
  const t = useText();
  const { "vehicle.vehicleClass": chosen, "vehicle.seats": seats } = form.draft.typed;
  const choose = (value) => form.type({ "vehicle.vehicleClass": value, "vehicle.seats": String(CLASS_SEATS[value]) });
  const label = fieldLabel("vehicle.vehicleClass");
  const error = form.errorOf("vehicle.vehicleClass");
  return (
    <SectionCard name="vehiclePhoto" subtitle={t("verification.form.ridersSee")}>
      <NumberField form={form} field="vehicle.regNo" placeholder="UP 41 AT 2046" />
      <Column gap={space.close} role="radiogroup" aria-label={label}>
        {error ? (
          <Problem>{error}</Problem>
        ) : (
          <Text size="small" tone="secondary">
            {label}
          </Text>
        )}
        {VEHICLE_CLASSES.map((name) => (
          <Tile
            key={name}
            title={t(`common.vehicle.${name}`)}
            subtitle={t(`verification.form.models.${name}`)}
            selected={name === chosen}
            onPress={() => choose(name)}
          />
        ))}
      </Column>
      {Boolean(chosen) && (
        <Stepper
          label={fieldLabel("vehicle.seats")}
          value={Number(seats)}
          max={PAPER_LIMITS.seats}
          onChange={(count) => form.type({ "vehicle.seats": String(count) })}
        />
      )}
      <ItemPhoto form={form} item="vehiclePhoto" />
    </SectionCard>
  );
}

function OptionalPaper({ form, paper }) {
  const t = useText();
  const dateField = `${paper}ExpiresOn`;
  const { typed, photos, adding } = form.draft;
  const hasSome = Boolean(photos[paper] || typed[dateField]);
  const isWanted = form.wantedItem === paper;
  const view = useRevealed(isWanted);
  const [isUnfolded, setUnfolded] = useState(isWanted || adding === paper || form.needsLook(paper));
  const hasError = Boolean(form.errorOf(dateField) || form.errorOf(`${paper}PhotoUrl`));

  function unfold() {
    // Stored, so that this paper is open again if Android closes the app while its photo is taken.
    form.move({ adding: paper });
    setUnfolded(true);
  }

  function remove() {
    setUnfolded(false);
    form.type({ [dateField]: "" });
    form.setPhoto(paper, null).catch(showError);
  }

  if (!isUnfolded && !hasError) {
    return (
      <Tile
        icon={sectionNamed(paper).icon}
        tone={hasSome ? "good" : "violet"}
        title={t(`verification.section.${paper}`)}
        subtitle={t(hasSome ? "verification.added" : "verification.notAdded")}
        right={<Icon icon={hasSome ? ChevronDown : Plus} tone="accent" />}
        onPress={unfold}
      />
    );
  }
  return (
    <View ref={view}>
      <SectionCard name={paper}>
        <ItemPhoto form={form} item={paper} />
        <ExpiryField form={form} paper={paper} />
        <Button kind="quiet" icon={Trash} label={t("verification.form.remove")} onPress={remove} />
      </SectionCard>
    </View>
  );
}

function ExtrasStep({ form }) {
  const t = useText();
  return (
    <>
      <SectionCard name="upi" subtitle={t("verification.form.upi")}>
        <TypedField
          optional
          form={form}
          field="upiId"
          placeholder="name@bank"
          inputMode="email"
          autoCapitalize="none"
          maxLength={PAPER_LIMITS.upiId}
        />
      </SectionCard>
      <Text tone="secondary">{t("verification.form.extras")}</Text>
      {OPTIONAL_PAPERS.map((paper) => (
        <OptionalPaper key={paper} form={form} paper={paper} />
      ))}
    </>
  );
}

function CheckStep({ form }) {
  const t = useText();
  return (
    <>
      <Text tone="secondary">{t("verification.form.check")}</Text>
      <PaperList papers={previewOf(form.draft)} onEdit={form.goToItem} />
    </>
  );
}

export const STEP_VIEWS = {
  you: YouStep,
  licence: LicenceStep,
  vehicle: VehicleStep,
  extras: ExtrasStep,
  check: CheckStep
};

import { useLocalSearchParams } from "expo-router";
import { changedItems, concernsOf, PAPER_ITEMS } from "@rules/driver-papers.mjs";
import { MINUTE } from "@rules/india-time.mjs";
import { formatPhone } from "@rules/phone.mjs";
import { CallButton } from "@/components/call-button";
import { Card } from "@/components/card";
import { Row } from "@/components/layout";
import { Notice } from "@/components/notice";
import { Awaiting } from "@/components/placeholder";
import { goBack, Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { useText } from "@/locales";
import { isGiven, itemNames, reasonText, SECTIONS } from "@/screens/papers/paper-texts";
import { latestPapers } from "@/state/application-form";
import { useDriverUnderReview } from "@/state/driver-queue";
import { useServerNow } from "@/state/use-server-now";
import { ReviewButtons, SuspensionButton } from "./decision-buttons";
import { DriverHistory } from "./driver-history";
import { Portrait, StatusLine } from "./driver-summary";
import { ConcernPill, ReviewSection } from "./review-section";

function useReview(id) {
  const query = useDriverUnderReview(id);
  const now = useServerNow(MINUTE);
  const driver = query.data;
  const concerns = driver && concernsOf(latestPapers(driver), now);
  return { query, driver, now, concerns, isWaiting: driver?.review === "waiting" };
}

/** The review on a phone: a screen of its own. */
export function ReviewScreen() {
  const t = useText();
  const { id } = useLocalSearchParams();
  return (
    <Screen back title={t("verification.review.title")} footer={<Decision id={id} onDecided={goBack} />}>
      <ReviewPane id={id} />
    </Screen>
  );
}

export function Decision({ id, onDecided }) {
  const review = useReview(id);
  return review.isWaiting && <ReviewButtons {...review} onDecided={onDecided} />;
}

export function ReviewPane({ id }) {
  const review = useReview(id);
  return review.driver ? <Review {...review} /> : <Awaiting query={review.query} />;
}

const isAbout = ({ photoField, fields }, item) =>
  PAPER_ITEMS[item].some((field) => field === photoField || fields.includes(field));

function Review({ driver, now, concerns, isWaiting }) {
  const t = useText();
  const papers = latestPapers(driver);
  const earlier = driver.review === "approved" ? undefined : driver.earlier;
  const changed = earlier && changedItems(earlier, papers);
  const missing = concerns.filter(({ kind }) => kind === "missing").map(({ item }) => item);
  const warnings = concerns.filter(({ kind }) => kind !== "missing" && kind !== "no_expiry");
  const given = SECTIONS.filter((section) => isGiven(papers, section) || isGiven(earlier, section));
  const hasChanged = (section) => changed?.some((item) => isAbout(section, item));
  const sections = [...given.filter(hasChanged), ...given.filter((section) => !hasChanged(section))];
  const { tripCount, ratingAvg = "–", strikes } = driver;
  return (
    <>
      <Card
        left={<Portrait driver={papers} />}
        isName
        title={papers.name}
        subtitle={formatPhone(driver.phone)}
        right={<CallButton name={papers.name} phone={driver.phone} />}
      >
        <StatusLine driver={driver} now={now} />
        {(tripCount > 0 || strikes > 0) && (
          <Text size="small" tone="secondary">
            {t("verification.review.record", { tripCount, ratingAvg, strikes })}
          </Text>
        )}
        {warnings.length > 0 && (
          <Row wrap>
            {warnings.map((concern) => (
              <ConcernPill key={concern.item + concern.kind} {...concern} />
            ))}
          </Row>
        )}
        {missing.length > 0 && (
          <Text size="small" tone="caution">
            {t("verification.review.missing", { items: itemNames(missing) })}
          </Text>
        )}
        {isWaiting && changed && (
          <Text size="small" tone="violet">
            {changed.length > 0
              ? t("verification.history.items.submitted", { items: itemNames(changed) })
              : t("verification.review.unchanged")}
          </Text>
        )}
        {[driver.suspendReason, driver.rejectReason].filter(Boolean).map((reason, at) => (
          <Notice key={at} tone="danger" message={reasonText(reason)} />
        ))}
      </Card>
      {sections.map((section) => (
        <ReviewSection
          key={section.name}
          section={section}
          papers={papers}
          earlier={earlier}
          concerns={concerns.filter((concern) => concern.kind !== "missing" && isAbout(section, concern.item))}
        />
      ))}
      <DriverHistory id={driver.userId} />
      <SuspensionButton driver={driver} />
    </>
  );
}

import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { Fragment } from "react";

import { Heading, Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { clockTime, dayName, rupees, shortPlace } from "@/locales/format";
import { openTrip } from "@/screens/driver/navigation";
import { useScheduledJobs } from "@/state/driver-trip";
import { useAtServerTime } from "@/state/use-server-now";
import { KeepJobNotice } from "../trip/keep-job-notice";

export function ScheduledJobs({ online }) {
  const t = useText();
  const jobs = useScheduledJobs();
  // "Tomorrow" becomes "Today" at midnight, with the screen open.
  const days = useAtServerTime(() => jobs.map((job) => dayName(job.scheduledAt)).join("\n")).split("\n");
  return (
    <>
      <Heading>{t("driver.jobs")}</Heading>
      {jobs.length === 0 && <Text tone="muted">{t("driver.noJobs")}</Text>}
      {jobs.length > 0 && !online && <KeepJobNotice job={jobs[0]} />}
      {jobs.map((job, at) => (
        <Fragment key={job.id}>
          {days[at] !== days[at - 1] && (
            <Text bold size="small" tone="secondary">
              {days[at]}
            </Text>
          )}
          <Tile
            icon={CalendarClock}
            tone="violet"
            isName
            title={clockTime(job.scheduledAt)}
            subtitle={t("common.route", { pickup: shortPlace(job.pickup), drop: shortPlace(job.drop) })}
            right={<Text bold>{rupees(job.fareEstimate)}</Text>}
            onPress={() => openTrip(job)}
          />
        </Fragment>
      ))}
    </>
  );
}

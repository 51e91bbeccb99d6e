export const notices = {
  other: "There is news about your trip. Take a look.",

  driver_assigned: "%{driverName} will drive you, in car %{regNo}.",
  driver_arrived: "Car %{regNo} has arrived. Tell the driver the code once you are seated.",
  trip_started: "Your trip has started.",
  trip_completed: "You have arrived. Please pay the fare.",
  no_driver: "No driver could be found. Try again, or book for later.",
  no_driver_yet: "%{when}: no driver is fixed yet. We are still looking.",
  booking_at_risk: "%{when}: there is still no driver. Keep another way to travel ready.",
  driver_replaced: "Your driver can't come. We are finding another, at the same fare.",
  driver_late: "Your driver is late. You can look for another one, free.",
  only_cash_drivers: "The drivers nearby take only cash. Switch to cash to get a car.",
  booking_refused: "Your ride was not booked. %{why}",
  booking_cancelled: "%{when}: the trip has been cancelled.",
  booking_cancelled_rider: "%{when}: the rider has cancelled the trip.",
  booking_cancelled_driver: "The driver has cancelled your trip. You pay nothing.",
  booking_cancelled_rider_no_show: "The driver waited and could not find you, so the trip was cancelled.",
  booking_cancelled_driver_silent: "%{when}: you were not online in time, so the job goes to another driver.",

  offer: "New ride from %{pickup} for %{fare}. Accept it on Home.",
  job_assigned: "You have a new job: %{when}.",
  job_reminder: "You have a pickup: %{when}. Go online to keep the job.",
  strike: "That cancellation is a strike. You have %{strikes} in the last 7 days; 3 suspend you.",
  work_reported: "The trip had changed while you had no signal. Your work on it goes to the operator.",
  start_refused: "The start code was wrong. Open the trip and correct it.",
  location_lost: "You are off duty because the app may not use your location.",

  overnight_unassigned: "Night pickups with no driver: %{count}. Open Bookings to assign them.",
  operator_driver_late: "%{when}: the driver is late. Open Bookings.",
  operator_at_risk: "%{when}: this booking still has no driver. Open Bookings.",
  driver_report: "A driver has sent a report. Open Bookings.",

  channel: "Trips and offers",
  onDutyTitle: "You are on duty",
  onDutyBody: "Your location is being sent, and new rides will reach you.",
  rideSoon: "Your taxi from %{pickup} is at %{time}. Open the app to see your driver.",
  jobTomorrow: "Your next job is at %{time} from %{pickup}. Be online an hour before to keep it.",
  jobSoon: "Pickup at %{time} from %{pickup}. Go online now to keep the job.",

  errors: {
    unreachable: "No connection. Try again where the signal is better.",
    server_error: "The service had a problem. Try again in a minute.",
    insecure_server: "This copy of the app has no secure server to talk to. Get a new copy from the taxi service.",
    location_denied: "The app may not use your location. Allow it in your settings.",
    location_unavailable: "Your location could not be found. Turn on GPS, go outside and try again.",
    storage_failed: "This could not be saved, because the phone is full. Free some space and try again.",
    photo_missing: "That photo is no longer on the phone. Take it again."
  }
};

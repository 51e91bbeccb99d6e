import { BOOKING_STATUSES } from "../../rules/booking-states.mjs";
import { fareSettings, vehicleClass } from "../fares/schemas.mjs";
import { array, boolean, instant, integer, number, object, oneOf, string } from "../http/schemas.mjs";
import { paymentFieldSchemas } from "../payments/booking-fields.mjs";

export const paymentMethod = oneOf(["cash", "digital"]);

/** Empty once its rider's data has been erased. */
export const shownPlace = object({}, { lat: number, lng: number, text: string });

const driver = object(
  { verified: boolean },
  {
    name: string,
    photoUrl: string,
    regNo: string,
    ratingAvg: number,
    phone: string,
    lat: number,
    lng: number,
    lastSeenAt: instant,
    etaMin: integer
  }
);

export const bookingSchema = object(
  {
    id: string,
    riderId: string,
    status: oneOf(BOOKING_STATUSES),
    vehicleClass,
    pickup: shownPlace,
    drop: shownPlace,
    distanceKm: number,
    fareEstimate: integer,
    passengers: integer,
    paymentMethod,
    cancelFee: integer,
    createdAt: instant,
    updatedAt: instant
  },
  {
    clientRequestId: string,
    driverId: string,
    vehicleId: string,
    fareFinal: integer,
    fareRule: object(fareSettings),
    scheduledAt: instant,
    note: string,
    passengerName: string,
    passengerPhone: string,
    startCode: string,
    startLockedUntil: instant,
    searchEndsAt: instant,
    onlyCashDrivers: boolean,
    freeCancelUntil: instant,
    driverLateAt: instant,
    riderNoShowAt: instant,
    waitingFrom: instant,
    startedAt: instant,
    endedAt: instant,
    cancelledBy: oneOf(["rider", "driver", "system"]),
    cancelCause: string,
    replacedById: string,
    replacesId: string,
    retryOfId: string,
    stars: integer,
    driver,
    rider: object({}, { name: string, phone: string }),
    flags: array(string),
    ...paymentFieldSchemas
  }
);

import { api } from "@/services/api";
import { storeBooking } from "./booking-cache";
import { useWrite } from "./reads";

/** A change to a booking that would be wrong if it came late, so it goes at once or fails in view. */
export function useBookingChange({ id }, change, options) {
  const send = async (body) => storeBooking(await api.post(`/bookings/${id}/${change}`, body));
  return useWrite(send, { refreshes: [`/bookings/${id}`], ...options });
}

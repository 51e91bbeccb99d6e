import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { positionUnasked } from "@/services/location";
import { useWrite } from "./reads";

export const useSosAlert = (bookingId) => useWrite(() => api.post(`/bookings/${bookingId}/sos`), { quiet: true });

/** The link that follows a trip. Asking again gives the same one, so it is read, and retried when the network is back. */
export const useShareLink = (bookingId) =>
  useQuery({
    queryKey: ["/share-link", bookingId],
    queryFn: async () => (await api.post(`/bookings/${bookingId}/share`)).url,
    staleTime: Infinity
  });

/** Read afresh each time: it goes into a call for help. */
export const useOwnPosition = () => useQuery({ queryKey: ["own-position"], queryFn: positionUnasked, gcTime: 0 }).data;

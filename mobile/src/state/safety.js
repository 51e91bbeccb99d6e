import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { currentPosition, hasLocationPermission } from "@/services/location";
import { useWrite } from "./reads";

export const useSosAlert = (bookingId) => useWrite(() => api.post(`/bookings/${bookingId}/sos`), { quiet: true });

/** The link that follows a trip. Asking again gives the same one, so it is read, and retried when the network is back. */
export const useShareLink = (bookingId) =>
  useQuery({
    queryKey: ["/share-link", bookingId],
    queryFn: async () => (await api.post(`/bookings/${bookingId}/share`)).url,
    staleTime: Infinity
  });

/** Where this phone is, if that can be known without a question. */
export const useOwnPosition = () =>
  useQuery({
    queryKey: ["own-position"],
    queryFn: async () => ((await hasLocationPermission()) ? currentPosition() : null),
    gcTime: 0
  }).data;

import { api } from "@/services/api";
import { saveFile } from "@/services/save-file";
import { usePagedList, useRead, useWrite } from "./reads";

const BOOKS = "/operator/payments";
const POLL_MS = 15_000;
const EXPORT_TIMEOUT_MS = 10 * 60_000;

export const useBooks = (filters, isShown) => usePagedList(BOOKS, { params: filters, enabled: isShown, poll: POLL_MS });

export const useBookEntry = (id) =>
  useRead(`${BOOKS}/${id}`, { poll: (entry) => Boolean(entry?.refundUnderWay) || POLL_MS });

/** The booking behind a payment, whose bill can change until it is paid. */
export const useBilledBooking = (id) =>
  useRead(`/bookings/${id}`, { poll: (booking) => booking?.payment?.status === "pending" && POLL_MS }).data;

export const useAdjustment = (id, name) =>
  useWrite((body) => api.post(`${BOOKS}/${id}/${name}`, body), { refreshes: [BOOKS, `/bookings/${id}`], quiet: true });

export const useExport = (filters) =>
  useWrite(async () => {
    const request = { url: `${BOOKS}.csv`, params: filters, responseType: "arraybuffer", timeout: EXPORT_TIMEOUT_MS };
    const name = ["payments", ...new Set(Object.values(filters).filter(Boolean))].join("-");
    await saveFile(`${name}.csv`, "text/csv", await api.request(request));
  });

import { api } from "@/services/api";
import { saveFile } from "@/services/save-file";
import { usePagedList, useRead, useWrite } from "./reads";

const BOOKS = "/operator/payments";
const EXPORT_TIMEOUT_MS = 10 * 60_000;

export const useBooks = (filters) => usePagedList(BOOKS, { params: filters });

export const useBookEntry = (id) => useRead(`${BOOKS}/${id}`, { poll: (entry) => Boolean(entry?.refundUnderWay) });

export const useAdjustment = (id, name) =>
  useWrite((body) => api.post(`${BOOKS}/${id}/${name}`, body), { refreshes: [BOOKS, `/bookings/${id}`], quiet: true });

export const useExport = (filters) =>
  useWrite(async () => {
    const request = { url: `${BOOKS}.csv`, params: filters, responseType: "arraybuffer", timeout: EXPORT_TIMEOUT_MS };
    const name = ["payments", ...new Set(Object.values(filters).filter(Boolean))].join("-");
    await saveFile(`${name}.csv`, "text/csv", await api.request(request));
  });

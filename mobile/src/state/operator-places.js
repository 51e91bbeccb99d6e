import { api } from "@/services/api";
import { usePagedList, useWrite } from "./reads";

const PATH = "/operator/places";

/** Every place that fits `q`; with none, the operator's own. */
export const useOperatorPlaces = (q) => usePagedList(PATH, { params: q ? { q } : undefined });

/** `run(id, place)` corrects a place, or with no id adds one. */
export const useSavePlace = () =>
  useWrite((id, place) => (id ? api.put(`${PATH}/${id}`, place) : api.post(PATH, place)), {
    refreshes: [PATH],
    quiet: true
  });

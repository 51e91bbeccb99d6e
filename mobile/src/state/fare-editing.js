import { api } from "@/services/api";
import { refresh } from "./query-client";
import { useWrite } from "./reads";

/** `run(vehicleClass, settings)` saves one class's fares or, with no class, the road factor. */
export const useFareSaving = () =>
  useWrite(
    async (vehicleClass, settings) => {
      await api.put(vehicleClass ? `/operator/fares/${vehicleClass}` : "/operator/road-factor", settings);
      // Waited for, so that the form never shows the old figures again.
      await refresh("/fares");
    },
    { refreshes: ["/operator/fare-changes"], quiet: true }
  );

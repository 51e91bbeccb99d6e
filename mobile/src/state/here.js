import { useQuery } from "@tanstack/react-query";
import { MINUTE } from "@rules/india-time.mjs";
import { currentPosition, positionUnasked } from "@/services/location";
import { queryClient } from "./query-client";

const HERE = ["here"];

/** Where the phone is, if the user has already allowed that. It never asks. */
export function useHere() {
  const { data, isLoading } = useQuery({
    queryKey: HERE,
    queryFn: positionUnasked,
    staleTime: MINUTE,
    refetchOnWindowFocus: true
  });
  return { here: data ?? undefined, isLocating: isLoading };
}

/** Reads the position again if it has grown old. */
export const refreshHere = () => queryClient.refetchQueries({ queryKey: HERE, stale: true }, { cancelRefetch: false });

/** Asks for the permission if need be. */
export async function findHere() {
  const position = await currentPosition();
  queryClient.setQueryData(HERE, position);
  return position;
}

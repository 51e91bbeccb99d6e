import { useLinkQuality } from "@/services/link-quality";

export const useConnection = () => useLinkQuality((link) => link.quality);

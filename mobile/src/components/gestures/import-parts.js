export const importParts = () => import("./parts");

import { Placeholder } from "@/components/placeholder";

/** The pane beside a list before a row is opened. It asks for a choice only when there is one to make. */
export function NothingOpen({ list, ...placeholder }) {
  return list.items.length > 0 && <Placeholder {...placeholder} />;
}

import Hospital from "lucide-react-native/icons/hospital";
import House from "lucide-react-native/icons/house";
import Star from "lucide-react-native/icons/star";
import Store from "lucide-react-native/icons/store";
import { translate } from "@/locales";

const ICONS = new Map([
  ["home", House],
  ["market", Store],
  ["hospital", Hospital]
]);

/** The labels that every rider is offered, and that are shown in the rider's language. */
export const FIXED_PLACES = [...ICONS.keys()];

export const savedPlaceName = (label) => (ICONS.has(label) ? translate(`profile.places.${label}`) : label);

export const savedPlaceIcon = (label) => ICONS.get(label) ?? Star;

export const places = {
  title: "Places",
  subtitle: "What riders find when they search",
  search: "Search by name or PIN code",
  ownHeading: "Added or corrected here",
  add: "Add a place",
  correct: "Correct this place",
  saved: "Saved. Riders can find %{name} now.",
  none: {
    title: "No places of your own yet",
    message: "Add a village or market, or search for a place to correct it."
  },
  notFound: { title: "No such place", message: "Try another spelling, or add it." },
  choose: { title: "Choose a place to correct", message: "Or add one that riders cannot find." },
  fields: {
    name: "Name",
    nameHi: "Hindi name (optional)",
    kind: "Kind",
    block: "Block or tehsil (optional)",
    district: "District",
    state: "State",
    lat: "Latitude",
    lng: "Longitude"
  },
  kinds: { village: "Village", market: "Market", town: "Town", city: "City" },
  required: "Fill this in.",
  notDegrees: "Write it like %{example}.",
  discard: { title: "Drop these changes?", message: "They have not been saved.", confirm: "Drop them" },
  errors: {
    place_exists: "A place of that name is already listed there. Search for it to correct it.",
    place_name_unreadable: "Write the name in Hindi or English letters.",
    place_outside_india: "That position is outside India. Check that latitude and longitude are not swapped."
  }
};

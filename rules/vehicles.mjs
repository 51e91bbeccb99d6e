export const CLASS_SEATS = { hatchback: 4, sedan: 4, suv: 6, large: 12 };

export const VEHICLE_CLASSES = Object.keys(CLASS_SEATS);

export const MOST_PASSENGERS = Math.max(...Object.values(CLASS_SEATS));

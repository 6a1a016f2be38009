export const LOCATION_PHOTO_TEXT = {
  title: "Location photo",
  imageLabel: "Location photo with the spot marked",
  purpose: "A wider photo helps you find this spot again and tell it from its neighbors.",
  notMeasured: "For finding the spot. It is not measured.",
  add: "Add location photo",
  open: "Open location photo",
} as const;

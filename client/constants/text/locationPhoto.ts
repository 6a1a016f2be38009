const REPORTS_WARNING = "Saved reports that include this spot are deleted too.";

export const LOCATION_PHOTO_TEXT = {
  title: "Location photo",
  imageLabel: "Location photo with the spot marked",
  purpose: "A wider photo helps you find this spot again and tell it from its neighbors.",
  notMeasured: "For finding the spot. It is not measured.",
  add: "Add location photo",
  open: "Open location photo",

  emptyTitle: "Show where this spot is",
  emptyMessage:
    "Take a wider photo that includes a landmark, such as a shoulder or a knee. Then mark the spot, so that you can tell it from its neighbors.",
  missingTitle: "This photo is missing",
  missingMessage: "Its file is no longer on this phone. Take a new one, or restore a backup.",
  takePhoto: "Take a photo",
  cameraTip:
    "Include a landmark, such as a shoulder. For your back, prop up the phone and set a timer.",

  unmarkedImageLabel: "Location photo without a marker",
  placeMarkerTitle: "Tap the spot to mark it",
  placeMarkerMessage: "Pinch to zoom in.",
  moveMarkerMessage: "Tap to move the marker.",

  changePhoto: "Change photo",
  replace: "Replace",
  remove: "Remove",
  sourceMenuTitle: "Use another photo",
  saved: "Location photo saved",
  removed: "Location photo removed",
} as const;

export const REPLACE_LOCATION_PHOTO_TEXT = {
  title: "Replace the location photo?",
  message: `The old one is deleted. ${REPORTS_WARNING} This cannot be undone.`,
  confirmLabel: "Replace photo",
} as const;

export const REMOVE_LOCATION_PHOTO_TEXT = {
  title: "Remove the location photo?",
  message: `${REPORTS_WARNING} This cannot be undone.`,
  confirmLabel: "Remove photo",
} as const;

export const LOCATION_TITLES = {
  LocationPhoto: "Location photo",
} as const;

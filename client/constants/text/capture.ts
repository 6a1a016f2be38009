import type { HintStatus } from "@/types/capture";

import { formatCount } from "./formats";

export const CAPTURE_TEXT = {
  closeCamera: "Close the camera",
  takePhoto: "Take photo",
  chooseFromPhotos: "Choose from photos",
  torch: "Torch",
  useFrontCamera: "Use the front camera",
  useBackCamera: "Use the back camera",
  starting: "Starting the camera",
  photoTips: "Photo tips",
  importSeveral: "Import several",
  captions: {
    importSeveral: "Several",
    chooseFromPhotos: "Import",
    switchCamera: "Flip",
    photoTips: "Tips",
  },

  zoom: "Zoom",
  zoomSteps: { wide: "Wide", close: "Closer", closest: "Closest" },
  formatZoomLabel: (step: string): string => `${step} zoom`,
  cropWindow: "Framed like the baseline",

  ghost: "Ghost",
  ghostImage: "Ghost of the baseline photo",
  wideGhostImage: "Ghost of the last photo",
  rotateGhost: "Rotate the ghost",
  ghostTip: "Match the surrounding skin,\nnot the spot's size",
  showLocation: "Show where this spot is",
  locationTitle: "Where this spot is",

  voice: "Voice",
  timer: "Timer",
  timerTitle: "Hands-free",
  timerIntro: "For a spot that is hard to reach, prop up the phone and turn on Voice.",
  timerOff: "Off",
  auto: "Auto",
  autoShutter: "Automatic shutter",
  autoShutterSubtitle: "Takes the photo once the hints stay clear",
  autoShutterNeedsHints: "Needs live hints, which are off in Settings",
  resume: "Resume",
  resumeAutoShutter: "Resume the automatic shutter",
  cancelCountdown: "Cancel the countdown",
  formatSeconds: (seconds: number): string => `${seconds} s`,
  formatCountdownLabel: (seconds: number): string => `Photo in ${formatCount(seconds, "second")}`,

  permissionTitle: "Dapple needs the camera",
  permissionMessage:
    "It uses the camera only to photograph your spots. The photos stay on this phone, and are not added to your photo library.",
  deniedTitle: "Camera access is off",
  deniedMessage:
    "Dapple needs the camera to photograph your spots, and the photos stay on this phone. Allow it in your phone's settings, or choose a photo that you already have.",
  continue: "Continue",
  openSettings: "Open Settings",
} as const;

export const SPOKEN_TEXT = {
  photoTaken: "Photo taken",
  captureFailed: "No photo. Try again",
  cancelled: "Cancelled",
  autoShutterPaused: "Cancelled. Auto paused",
} as const;

export interface HintText {
  label: string;
  advice: string;
}

const CENTERING_ADVICE = "Move the phone to center the spot";

export const HINT_TEXT = {
  tooDark: { label: "Too dark", advice: "Turn on the torch, or go near a window" },
  tooBright: { label: "Too bright", advice: "Turn away from direct light" },
  holdStill: { label: "Hold still", advice: "If it stays blurred, move back a little" },
  noSpot: { label: "No spot in view", advice: "Aim at it, then move closer or zoom in" },
  moveLeft: { label: "Left a little", advice: CENTERING_ADVICE },
  moveRight: { label: "Right a little", advice: CENTERING_ADVICE },
  moveUp: { label: "Up a little", advice: CENTERING_ADVICE },
  moveDown: { label: "Down a little", advice: CENTERING_ADVICE },
  moveCloser: { label: "Move closer", advice: "Or zoom in, if the picture starts to blur" },
  moveBack: { label: "Move back", advice: "Or choose a wider zoom" },
  ready: { label: "Ready", advice: "" },
  checking: { label: "Checking", advice: "" },
  off: { label: "Hints are off", advice: "Center the spot in even light" },
  failed: { label: "Hints paused", advice: "You can still take the photo" },
  storageFull: { label: "Hints paused", advice: "Not enough space. The shutter still works" },
} satisfies Record<HintStatus, HintText>;

/** These replace advice that names a control which cannot help. */
export const FALLBACK_ADVICE = {
  tooDark: "Go near a window or a lamp",
  moveCloser: "Or take the photo, then crop it",
  moveBack: "Leave some skin around the spot",
} as const;

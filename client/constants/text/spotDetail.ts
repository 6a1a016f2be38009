import { formatCount } from "./formats";

export const SPOT_DETAIL_TEXT = {
  moreActions: "More actions",
  edit: "Edit spot",
  makeReport: "Make a report",
  howItWorks: "How measurements work",
  archive: "Archive",
  unarchive: "Unarchive",
  compare: "Compare",
  addFollowUp: "Add follow-up",
  takeFirstPhoto: "Take first photo",
  archivedToast: "Spot archived",
  unarchivedToast: "Spot is active again",

  baseline: "Baseline",
  latest: "Latest",
  flagged: "Flagged",
  formatCaption: (role: string, date: string): string => `${role} · ${date}`,
  formatPhotoLabel: (role: string, date: string): string => `${role} photo, ${date}`,
  share: "Share",
  sharePhoto: "Share the latest photo",
  importPhotos: "Import photos",
  import: "Import",
  importOlder: "Import older photos",
  photosTitle: "Photos",
  formatStripPhotoLabel: (position: number, photoCount: number): string =>
    `Photo ${position} of ${photoCount}`,
  latestPhoto: "Latest photo",
  formatSizeChange: (earlier: string, later: string, duration: string | null): string =>
    duration === null ? `${earlier} to ${later}.` : `${earlier} to ${later} in ${duration}.`,
  formatSize: (size: string): string => `${size} across.`,
  formatSinceBaseline: (duration: string): string => `${duration} after the baseline.`,
  formatNextPhoto: (date: string): string => `Next photo ${date}`,
  traceOutline: "Trace the outline",
  adjustCrop: "Adjust the crop",
  nextTitle: "Next",
  symptomStep: "Is it new, changing or sore?",
  symptomStepHint: "Log what you have noticed",
  guideStepHint: "Shape, edge, color, size, change",
  importStep: "Have older photos of it?",
  importStepHint: "Import them to see change today",
  reportStep: "Take it to a clinician",
  reportStepHint: "Make a PDF of its photos and changes",
  selfChecked: "You looked and saw no change",
  noPhotosTitle: "No photos yet",
  noPhotosMessage: "The first photo becomes the baseline that later ones are compared with.",

  attentionTitle: "Attention level",

  archivedTitle: "This spot is archived",
  archivedMessage: "It keeps its history, but takes no new photos and sends no reminders.",
  overLimitTitle: "New photos are paused",
  formatOverLimitMessage: (limit: number): string =>
    `The free version tracks your ${limit} oldest active spots. To add photos here, archive older spots or get Pro. Nothing is deleted.`,
  archiveThisSpot: "Archive this spot",
  getPro: "Get Pro",

  baselineUnusableTitle: "This spot needs a clearer baseline",
  baselineUnusableMessage: "Changes cannot be measured against the current one.",
  baselineMissingTitle: "The baseline photo is missing",
  baselineMissingMessage:
    "Its file is no longer on this phone, so the size of new photos cannot be checked.",
  retakeAdvice: "Add a clear photo, then set it as the baseline.",
  chooseBaseline: "Choose a new baseline",
  formatBeforeBaseline: (photoCount: number, date: string): string =>
    `${formatCount(photoCount, "photo")} came before the baseline of ${date}. Change from before that day does not count toward the level.`,

  detailsTitle: "Details",
  location: "Location",
  reminder: "Reminder",
  notes: "Notes",
  formatNextReminder: (date: string): string => `Next reminder ${date}`,
  formatOverdue: (date: string): string => `Overdue since ${date}`,

  timelineTitle: "Timeline",
  formatTimelinePhoto: (date: string): string => `Photo of ${date}`,
  beforeBaseline: "Before baseline",
  distanceUnchecked: "Distance unchecked",
  formatLogged: (symptoms: string): string => `Logged: ${symptoms.toLowerCase()}`,
  formatCleared: (symptoms: string): string => `Cleared: ${symptoms.toLowerCase()}`,
} as const;

export const TREND_TEXT = {
  metricLabel: "Trend",
  tooFewPhotos: "The trend appears once there are two clear photos to compare.",
  unverifiedLegend: "Hollow points: distance could not be checked.",
  formatBorderTrend: (trend: string): string => `Border trend: ${trend.toLowerCase()}`,
  formatChartLabel: (metric: string, points: string[]): string =>
    `${metric} chart. ${points.join("; ")}`,
  formatFreeLimit: (photoCount: number): string =>
    `The free version charts the last ${formatCount(photoCount, "photo")}`,
  seeFullTrend: "See the complete trend",
} as const;

export const COMMON_TEXT = {
  cancel: "Cancel",
  close: "Close",
  done: "Done",
  save: "Save",
  retry: "Retry",
  loading: "Loading",
  photoMissing: "Photo missing",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  explanationHint: "Shows what this means",
  confidence: "Confidence",
  confidenceExplanation: "How clearly the spot's outline stands out from the skin around it.",
  comparability: "Comparability",
  comparabilityExplanation:
    "How closely this photo matches the baseline in light, distance, focus and centering.",
  formatScaleBarLength: (lengthMm: number): string => `${lengthMm.toLocaleString()} mm`,
  formatScaleBarLabel: (length: string): string => `Scale bar, ${length}`,
} as const;

export const UNSAVED_WORK_TEXT = {
  title: "Discard your changes?",
  message: "They have not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
} as const;

export const MOVE_TEXT = {
  left: "Move left",
  up: "Move up",
  down: "Move down",
  right: "Move right",
} as const;

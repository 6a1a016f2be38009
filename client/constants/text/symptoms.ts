export const SYMPTOM_TEXT = {
  pickerLabel: "Symptoms",
  title: "Symptoms",
  log: "Log symptoms",
  logPrompt: "Choose everything that you have noticed about this spot.",
  noneCurrent: "Bleeding, itching or anything else? Log it, with or without a photo.",
  rowAdvice: "See a clinician",
  clear: "Clear",
  formatClearLabel: (symptom: string): string => `Clear ${symptom.toLowerCase()}`,
  formatSince: (date: string): string => `Since ${date}`,
  formatClearTitle: (symptom: string): string => `Clear “${symptom}”?`,
  clearConfirm: "Clear symptom",
  clearMessage: "It stays in this spot's timeline, but no longer shows as current.",
} as const;

export const SHARE_TEXT = {
  sharePhoto: "Share photo",
  sharePair: "Share before and after",
  defaultFileName: "Photo",
  formatPairDays: (earlierDay: string, laterDay: string): string => `${earlierDay} to ${laterDay}`,
  sameScale: "Same scale",
  notToScale: "Not to scale",
  saveToDirectory: "Save to a folder",
  savedToDirectory: "Saved to your folder",
} as const;

/** `npm run build:samples` writes each to dev/public/samples/<name>.json. */
export const SAMPLE_NAMES = ["fresh", "empty", "single", "free", "full", "large"] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

/** The day on which every sample was saved. Loading a sample sets the date switch to it. */
export const SAMPLE_DATE = "2027-01-08";

export interface SampleFile {
  isPro: boolean;
  /** Recreates the schema and the rows in an empty database. */
  sql: string;
  /** Base64 content by path. */
  files: Record<string, string>;
}

import { hoursToMilliseconds } from "date-fns";

import { SHARE_TEXT } from "@/constants/text/share";

const SHARE_DIRECTORY = "shared/";

/** An Android recipient can read a shared file after the share sheet has closed. */
const RETENTION_MS = hoursToMilliseconds(1);

/** Control and direction characters, and those that a file system or a URI reserves. */
const RESERVED_CHARACTERS =
  /[\s\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069"#%*./:<>?[\\\]^`{|}]+/g;

/**
 * The recipient sees the file name, so it holds `label` and `dateText`. No row references the file,
 * so its directory holds the time of sharing.
 */
export function createSharePath(label: string, dateText: string, sharedAt: Date): string {
  const name = label.replace(RESERVED_CHARACTERS, " ").trim() || SHARE_TEXT.defaultFileName;
  return `${SHARE_DIRECTORY}${sharedAt.getTime()}/${name} ${dateText}.jpg`;
}

export function isSharePath(path: string): boolean {
  return path.startsWith(SHARE_DIRECTORY);
}

/** The age is absolute, because a change of the clock can put a copy in the future. */
export function isRetainedSharePath(path: string, now: Date): boolean {
  return isSharePath(path) && Math.abs(now.getTime() - Number(path.split("/")[1])) < RETENTION_MS;
}

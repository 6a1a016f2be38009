import { runRead } from "@/lib/database/connection";
import { findSkinCheck, selectNewPhotoOwners, selectSteps } from "@/lib/database/skinChecks";
import { getPhotoCutoff, isSkinCheckExpired } from "@/lib/rules/skinCheck/skinCheckProgress";
import type { CoreServices } from "@/types/services";
import type { SkinCheckRecords } from "@/types/skinCheck";

/** Null without a check, or when it has expired. */
export function loadSkinCheck({ clock, database }: CoreServices): Promise<SkinCheckRecords | null> {
  return runRead(database, async (reader) => {
    const now = clock.getNow();
    const check = await findSkinCheck(reader);
    if (check === null || isSkinCheckExpired(check, now)) return null;
    return {
      check,
      steps: await selectSteps(reader),
      photoOwners: await selectNewPhotoOwners(reader, getPhotoCutoff(check, now)),
    };
  });
}

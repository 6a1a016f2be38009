import { runTransaction } from "@/lib/database/connection";
import { selectMark, upsertMark } from "@/lib/database/zones";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

/** Answers "Not a new spot", or takes that answer back. A tracked mark stays tracked. */
export function setMarkDismissed(
  { database }: CoreServices,
  markId: string,
  isDismissed: boolean,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      const mark = await selectMark(transaction, markId);
      if (mark.answer === "tracked") return;
      await upsertMark(transaction, { ...mark, answer: isDismissed ? "dismissed" : null });
    }),
  );
}

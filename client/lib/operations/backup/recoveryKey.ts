import { generateRecoveryKey } from "@/lib/backup/recoveryKey";
import { runTransaction } from "@/lib/database/connection";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

/** Returns this phone's recovery key, and generates it on first use. */
export function ensureRecoveryKey({ database, keyStore, cipher }: CoreServices): Promise<string> {
  return enqueueWrite(async () => {
    const storedKey = await keyStore.readRecoveryKey();
    if (storedKey !== null) return storedKey;

    // The system can lose a stored key. Its confirmation must not carry over to the new one.
    await runTransaction(database, async (transaction) => {
      const settings = await selectSettings(transaction);
      await upsertSettings(transaction, { ...settings, isRecoveryKeyConfirmed: false });
    });
    const recoveryKey = generateRecoveryKey(cipher);
    await keyStore.writeRecoveryKey(recoveryKey);
    return recoveryKey;
  });
}

import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { deleteExpiredShares } from "@/lib/operations/share/sharePhotos";
import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";

/** Deletes expired shared copies on return to the foreground, since the app may stay open for weeks. */
export function useShareCleanup(): void {
  const services = useServices();

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused)
          void runRecoverableStep("deleteExpiredShares", () => deleteExpiredShares(services));
      }),
    [services],
  );
}

import { useEffect, useState } from "react";

/** Long enough to speak the longest announcement before the next hint interrupts it. */
const ANNOUNCEMENT_DURATION_MS = 2200;

/** Text about an event, which becomes null again once it has had time to be spoken. */
export function useAnnouncement(): [string | null, (text: string | null) => void] {
  const [announcement, setAnnouncement] = useState<string | null>(null);

  useEffect(() => {
    if (announcement === null) return;
    const timer = setTimeout(() => setAnnouncement(null), ANNOUNCEMENT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement]);

  return [announcement, setAnnouncement];
}

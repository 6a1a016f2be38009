import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "@/contexts/ServicesContext";
import { useSettings } from "@/hooks/settings/queries";

/** A user who cannot see the screen needs to know that an unchanged hint still applies. */
const REPEAT_INTERVAL_MS = 8000;

/** Speaks `text` when it changes. With Voice off, only a screen reader announces it. */
export function useSpokenGuidance(text: string | null): void {
  const { speaker } = useServices();
  const { isVoiceEnabled } = useSettings();
  const isSpeaking = isVoiceEnabled && text !== null;

  useEffect(() => {
    if (text === null) return;
    if (!isVoiceEnabled) {
      AccessibilityInfo.announceForAccessibility(text);
      return;
    }
    speaker.speakText(text);
    const timer = setInterval(() => speaker.speakText(text), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [text, isVoiceEnabled, speaker]);

  useEffect(() => {
    if (isSpeaking) return () => speaker.stopSpeaking();
  }, [isSpeaking, speaker]);
}

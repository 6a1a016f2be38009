import * as Speech from "expo-speech";

import type { Speaker } from "@/types/services";

export function createSpeaker(): Speaker {
  return {
    speakText(text) {
      // `speak` appends to a queue, so an outdated utterance would delay this one.
      void Speech.stop();
      Speech.speak(text, { language: "en" });
    },
    stopSpeaking() {
      void Speech.stop();
    },
  };
}

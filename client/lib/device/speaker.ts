import * as Speech from "expo-speech";

import type { Speaker } from "@/types/services";

export function createSpeaker(): Speaker {
  return {
    speakText(text) {
      // `speak` appends to a queue, so an outdated utterance would delay this one.
      void Speech.stop();
      // The app's own audio session is muted by the iPhone's silent switch; the system's is not.
      Speech.speak(text, { language: "en", useApplicationAudioSession: false });
    },
    stopSpeaking() {
      void Speech.stop();
    },
  };
}

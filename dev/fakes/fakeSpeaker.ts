import type { Speaker } from "@/types/services";

export interface FakeSpeaker extends Speaker {
  spokenTexts: string[];
  stopCount: number;
}

export function createFakeSpeaker(): FakeSpeaker {
  const speaker: FakeSpeaker = {
    spokenTexts: [],
    stopCount: 0,
    speakText(text) {
      speaker.spokenTexts.push(text);
    },
    stopSpeaking() {
      speaker.stopCount += 1;
    },
  };
  return speaker;
}

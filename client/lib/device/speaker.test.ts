import * as Speech from "expo-speech";

import { createSpeaker } from "./speaker";

const mockUtteranceQueue: string[] = [];

jest.mock("expo-speech", () => ({
  speak: jest.fn((text: string) => mockUtteranceQueue.push(text)),
  stop: async () => mockUtteranceQueue.splice(0),
}));

const speaker = createSpeaker();

beforeEach(() => speaker.speakText("Move closer"));

it("replaces the current utterance", () => {
  speaker.speakText("Hold still");

  expect(mockUtteranceQueue).toEqual(["Hold still"]);
});

it("uses the system's audio session, which silent mode does not mute", () => {
  expect(Speech.speak).toHaveBeenLastCalledWith(
    "Move closer",
    expect.objectContaining({ useApplicationAudioSession: false }),
  );
});

it("stops the current utterance", () => {
  speaker.stopSpeaking();

  expect(mockUtteranceQueue).toEqual([]);
});

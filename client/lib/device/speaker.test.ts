import { createSpeaker } from "./speaker";

const mockUtteranceQueue: string[] = [];

jest.mock("expo-speech", () => ({
  speak: (text: string) => mockUtteranceQueue.push(text),
  stop: async () => mockUtteranceQueue.splice(0),
}));

const speaker = createSpeaker();

beforeEach(() => speaker.speakText("Move closer"));

it("replaces the current utterance", () => {
  speaker.speakText("Hold still");

  expect(mockUtteranceQueue).toEqual(["Hold still"]);
});

it("stops the current utterance", () => {
  speaker.stopSpeaking();

  expect(mockUtteranceQueue).toEqual([]);
});

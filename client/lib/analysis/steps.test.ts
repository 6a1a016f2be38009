import { runSteps, runStepsAsync, type Steps } from "./steps";

const SLOW_STEP_MS = 100;

let nowMs = 0;

function* countSteps(stepMs: number, events: string[] = []): Steps<number> {
  for (const name of ["first", "second"]) {
    events.push(name);
    nowMs += stepMs;
    yield;
  }
  return events.length;
}

async function getEventOrder(stepMs: number): Promise<string[]> {
  const events: string[] = [];
  const timer = setTimeout(() => events.push("timer"), 0);
  await runStepsAsync(countSteps(stepMs, events));
  clearTimeout(timer);
  return events;
}

beforeEach(() => jest.spyOn(performance, "now").mockImplementation(() => nowMs));
afterEach(() => jest.restoreAllMocks());

it("returns the result of the last step", () => {
  expect(runSteps(countSteps(1))).toBe(2);
});

it("lets a timer run between slow steps", async () => {
  expect(await getEventOrder(SLOW_STEP_MS)).toEqual(["first", "timer", "second"]);
});

it("runs quick steps in one block", async () => {
  expect(await getEventOrder(1)).toEqual(["first", "second"]);
});

it("rejects after an abort", async () => {
  const controller = new AbortController();
  const result = runStepsAsync(countSteps(SLOW_STEP_MS), controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow("aborted");
});

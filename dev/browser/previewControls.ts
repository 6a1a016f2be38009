import type { FakeServices } from "../fakes/fakeServices";
import type { Switches } from "./switches";

/** What the app's window offers to the switch panel and to Playwright, once the app has started. */
export interface PreviewControls {
  services: FakeServices;
  setSwitches(changes: Partial<Switches>): void;
}

declare global {
  interface Window {
    preview?: PreviewControls;
  }
}

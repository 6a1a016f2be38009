import { useEffect, useRef, useState, type ReactElement } from "react";

import { SwitchControl } from "./SwitchControl";
import { DEFAULT_SWITCHES, parseSwitches, type Switches } from "./switches";

const SWITCH_NAMES = Object.keys(DEFAULT_SWITCHES) as (keyof Switches)[];

/** The iframe confines the app's modals and window dimensions to a phone-sized column. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [switches, setSwitches] = useState<Switches | null>(null);

  useEffect(() => {
    function handleAppStart(): void {
      setSwitches(parseSwitches(location.search));
    }
    window.addEventListener("appstart", handleAppStart);
    return () => window.removeEventListener("appstart", handleAppStart);
  }, []);

  function handleChange(changes: Partial<Switches>): void {
    frameRef.current?.contentWindow?.preview?.setSwitches(changes);
    // The app rereads what depends on the date when it returns to the foreground.
    if ("date" in changes) {
      frameRef.current?.contentDocument?.dispatchEvent(
        new Event("visibilitychange", { bubbles: true }),
      );
    }
    setSwitches(parseSwitches(location.search));
  }

  return (
    <main className="preview-page">
      <iframe ref={frameRef} className="phone" src="/?phone" title="Dapple" allow="camera" />
      <fieldset className="switch-panel" disabled={switches === null}>
        <legend>Development switches</legend>
        {SWITCH_NAMES.map((name) => (
          <SwitchControl
            key={name}
            name={name}
            value={(switches ?? DEFAULT_SWITCHES)[name]}
            onChange={(value) => handleChange({ [name]: value })}
          />
        ))}
      </fieldset>
    </main>
  );
}

import type { TestServices } from "@tests/setup/createTestServices";
import { mapValues } from "es-toolkit";

/** "error" fails one call. "crash" also fails every later call, as if the process had exited. */
export type FaultMode = "error" | "crash";

export interface FaultInjection {
  services: TestServices;
  getCallCount(): number;
}

/** Fails the database, file, reminder or key store call with the 0-based `failingCallIndex`. */
export function injectFault(
  services: TestServices,
  mode: FaultMode,
  failingCallIndex: number,
): FaultInjection {
  let callCount = 0;
  let previousName = "";

  function wrapService<Service extends object>(service: Service): Service {
    return mapValues(service, (member, name) => {
      // `getUri` is synchronous and performs no I/O.
      if (typeof member !== "function" || name === "getUri") return member;
      return async (...callArguments) => {
        // A sync schedules many reminders in a row, which all fail alike.
        const isRepeated = name === previousName && name.endsWith("Reminder");
        previousName = name;
        if (isRepeated && callCount <= failingCallIndex) return member(...callArguments);

        const callIndex = callCount++;
        const isFailing =
          mode === "crash" ? callIndex >= failingCallIndex : callIndex === failingCallIndex;
        if (isFailing) throw new Error(`injected fault in ${name}, callIndex=${callIndex}`);
        return member(...callArguments);
      };
    });
  }

  return {
    services: {
      ...services,
      database: wrapService(services.database),
      fileStore: wrapService(services.fileStore),
      reminderScheduler: wrapService(services.reminderScheduler),
      keyStore: wrapService(services.keyStore),
    },
    getCallCount: () => callCount,
  };
}

import { launchApp, runLaunchMaintenance } from "@/lib/operations/app/launchApp";

import { cloneServices, maskNewIds, readDeviceState } from "./deviceState";
import { injectFault } from "./faultInjection";

export async function completeLaunch(services) {
  await runLaunchMaintenance(services, await launchApp(services));
}

/** Runs `operation` on a copy of `initialServices` with one fault, then relaunches. */
export async function runWithFault(initialServices, operation, mode, failingCallIndex) {
  const services = await cloneServices(initialServices);
  const faultInjection = injectFault(services, mode, failingCallIndex);
  const [{ status }] = await Promise.allSettled([operation(faultInjection.services)]);
  // A process exit rolls back the open transaction. ROLLBACK rejects when there is none.
  await Promise.allSettled([services.database.executeScript("ROLLBACK")]);
  await completeLaunch(services);
  return {
    isResolved: status === "fulfilled",
    callCount: faultInjection.getCallCount(),
    state: maskNewIds(await readDeviceState(services), await readDeviceState(initialServices)),
  };
}

/** Fails each storage call of `operation` in turn. A rejection must leave the initial state. */
export async function expectAtomicOperation(initialServices, operation, mode) {
  const stateBefore = await readDeviceState(initialServices);
  const faultFreeRun = await runWithFault(initialServices, operation, mode, Infinity);
  expect(faultFreeRun.state).not.toEqual(stateBefore);

  for (let callIndex = 0; callIndex < faultFreeRun.callCount; callIndex++) {
    const { isResolved, state } = await runWithFault(initialServices, operation, mode, callIndex);
    const expectedState = isResolved ? faultFreeRun.state : stateBefore;
    expect({ callIndex, state }).toEqual({ callIndex, state: expectedState });
  }
}

import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { MARKED_SCENE, seedZone } from "@tests/setup/seedZones";

import { chooseScale } from "@/lib/operations/photos/chooseScale";
import { remeasureOutdatedSpots } from "@/lib/operations/photos/remeasureSpots";
import { searchZone } from "@/lib/operations/zones/searchZone";

import { cloneServices, readDeviceState } from "./deviceState";
import { injectFault } from "./faultInjection";
import { expectAtomicOperation } from "./runWithFault";

jest.setTimeout(300_000);

beforeAll(() => {
  jest.spyOn(console, "warn").mockImplementation();
});

describe.each(["error", "crash"])("with a fault of mode=%s in each call in turn", (mode) => {
  it("chooseScale takes full effect or none", async () => {
    const initialServices = await createOnboardedServices();
    const { photoIds } = await seedSpot(initialServices, {
      photos: [20, 27].map((frameWidthMm) => ({ sizeReference: { frameWidthMm, coin: null } })),
    });

    await expectAtomicOperation(
      initialServices,
      (services) => chooseScale(services, photoIds[0], CONFIRMING_CONTROL),
      mode,
    );
  });

  it("searchZone takes full effect or none", async () => {
    const initialServices = await createOnboardedServices();
    const { zoneId } = await seedZone(initialServices, { photos: [{}, { scene: MARKED_SCENE }] });

    await expectAtomicOperation(initialServices, (services) => searchZone(services, zoneId), mode);
  });

  it("remeasureOutdatedSpots completes at its next run", async () => {
    const initialServices = await createOnboardedServices();
    await seedSpot(initialServices, { photos: [{}, { scene: { areaGrowthPct: 25 } }] });
    const expectedState = await readDeviceState(initialServices);
    await initialServices.database.executeScript("UPDATE measurements SET algorithmVersion = 1");

    const faultFreeInjection = injectFault(await cloneServices(initialServices), mode, Infinity);
    await remeasureOutdatedSpots(faultFreeInjection.services);
    const callCount = faultFreeInjection.getCallCount();

    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const services = await cloneServices(initialServices);
      const faultInjection = injectFault(services, mode, callIndex);
      await Promise.allSettled([remeasureOutdatedSpots(faultInjection.services)]);
      await Promise.allSettled([services.database.executeScript("ROLLBACK")]);

      await remeasureOutdatedSpots(services);

      expect(await readDeviceState(services)).toEqual(expectedState);
    }
  });
});

import { base64 } from "@scure/base";
import { createTestServices, type TestServices } from "@tests/setup/createTestServices";
import { seedSpot } from "@tests/setup/seedData";
import { addMinutes } from "date-fns";

import { runRead } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { launchApp } from "@/lib/operations/app/launchApp";
import { updateSettings } from "@/lib/operations/settings/settings";
import { listPhotoPaths } from "@/lib/operations/storage/files";

import { dumpDatabase } from "./dumpDatabase";
import { LARGE_SAMPLE_SPOTS } from "./largeSample";
import type { SampleFile, SampleName } from "./sampleFile";
import {
  BASELINE_ONLY_SPOT,
  EDGE_CASE_SPOTS,
  ELEVATED_SPOT,
  LOW_SPOT,
  OVERDUE_MODERATE_SPOT,
  SAMPLE_NOW,
  type SampleSpot,
} from "./sampleSpots";
import {
  addSampleZone,
  EDGE_CASE_ZONES,
  LARGE_SAMPLE_ZONES,
  type SampleZone,
  UPPER_BACK_ZONE,
} from "./sampleZones";

const FREE_SPOTS = [ELEVATED_SPOT, LOW_SPOT, OVERDUE_MODERATE_SPOT];

const SAMPLES: Record<
  SampleName,
  { isOnboarded: boolean; isPro: boolean; spots: SampleSpot[]; zones?: SampleZone[] }
> = {
  fresh: { isOnboarded: false, isPro: false, spots: [] },
  empty: { isOnboarded: true, isPro: false, spots: [] },
  single: { isOnboarded: true, isPro: false, spots: [BASELINE_ONLY_SPOT] },
  free: { isOnboarded: true, isPro: false, spots: FREE_SPOTS, zones: [UPPER_BACK_ZONE] },
  full: {
    isOnboarded: true,
    isPro: true,
    spots: [...FREE_SPOTS, ...EDGE_CASE_SPOTS],
    zones: [UPPER_BACK_ZONE, ...EDGE_CASE_ZONES],
  },
  large: { isOnboarded: true, isPro: true, spots: LARGE_SAMPLE_SPOTS, zones: LARGE_SAMPLE_ZONES },
};

async function addSampleSpot(services: TestServices, sampleSpot: SampleSpot): Promise<void> {
  const { isBaselineFileMissing, ...seed } = sampleSpot;
  const { photoIds } = await seedSpot(services, seed);
  if (isBaselineFileMissing) {
    const baseline = await runRead(services.database, (reader) => selectPhoto(reader, photoIds[0]));
    for (const path of listPhotoPaths(baseline)) await services.fileStore.deleteFile(path);
  }
}

/** Runs in Node, through the app's own operations and analysis, so that a page only copies it. */
export async function buildSample(name: SampleName): Promise<SampleFile> {
  const { isOnboarded, isPro, spots, zones = [] } = SAMPLES[name];
  const services = createTestServices();
  const { clock, database, fileStore } = services;
  await launchApp(services);
  if (isOnboarded) await updateSettings(services, { disclaimerAcceptedAt: SAMPLE_NOW });
  for (const [index, spot] of spots.entries()) {
    clock.setNow(addMinutes(SAMPLE_NOW, index - spots.length));
    await addSampleSpot(services, spot);
  }

  for (const zone of zones) await addSampleZone(services, zone);

  const files: SampleFile["files"] = {};
  for (const path of await fileStore.listFiles()) {
    files[path] = base64.encode(await fileStore.readFile(path));
  }
  return { isPro, sql: await dumpDatabase(database), files };
}

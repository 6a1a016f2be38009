import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices, prepareNewPhoto, seedSpot } from "@tests/setup/seedData";
import { addDays, subDays } from "date-fns";
import fc from "fast-check";

import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { savePhoto } from "@/lib/operations/photos/savePhoto";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { updatePhoto } from "@/lib/operations/photos/updatePhoto";
import { buildReport } from "@/lib/operations/reports/buildReport";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { getSeverity } from "@/lib/rules/attention/assessment";

const SCENES = [{}, { areaGrowthPct: 14 }, { areaGrowthPct: 45 }, { exposure: 0.08 }, { seed: 7 }];
const RENDER_SIZE_PX = 256;

const photoIndex = fc.nat(7);
const dayOffset = fc.integer({ min: -900, max: 900 });
const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant("capture"), scene: fc.constantFrom(...SCENES) }),
  },
  fc.record({
    kind: fc.constant("import"),
    scene: fc.constantFrom(...SCENES),
    ageDays: fc.nat(900),
  }),
  fc.record({ kind: fc.constant("delete"), photoIndex }),
  fc.record({ kind: fc.constant("setBaseline"), photoIndex }),
  fc.record({ kind: fc.constant("setDate"), photoIndex, ageDays: fc.nat(900) }),
  fc.record({ kind: fc.constant("setClock"), dayOffset }),
);

/** Returns the effects that the operation reported before it stored anything. */
async function runCommand(services, { spot, photos }, command) {
  const reportedEffects = [];
  const control = { confirmRevision: async (effects) => reportedEffects.push(effects) > 0 };
  const now = services.clock.getNow();
  const photoId = photos[command.photoIndex % photos.length]?.id;
  const takenAt = subDays(now, command.ageDays ?? 0);

  if (command.kind === "setClock") {
    services.clock.setNow(addDays(TEST_NOW, command.dayOffset));
  } else if (command.kind === "capture" || command.kind === "import") {
    const seed = {
      scene: command.scene,
      renderSizePx: RENDER_SIZE_PX,
      takenAt,
      isDateFromClock: command.kind === "capture",
    };
    await savePhoto(services, await prepareNewPhoto(services, spot.id, seed), control);
    services.clock.setNow(addDays(now, 1));
  } else if (photoId !== undefined) {
    if (command.kind === "delete") await deletePhoto(services, photoId, control);
    if (command.kind === "setBaseline") await setBaseline(services, photoId, control);
    if (command.kind === "setDate") await updatePhoto(services, photoId, { takenAt }, control);
  }
  return reportedEffects;
}

async function expectViewsToAgree(services, detail) {
  const [overview] = await listSpots(services);
  expect(overview).toMatchObject({
    assessment: detail.assessment,
    urgency: detail.urgency,
    nextReminderAt: detail.nextReminderAt,
  });
  expect(overview.latestPhoto?.id).toBe(detail.latestPhoto?.id);

  const { html } = await buildReport(services, {
    spotIds: [detail.spot.id],
    photoIds: [],
    personName: "",
    includeMeasurements: false,
    includeTrends: false,
    paperSize: "a4",
  });
  expect(html).toContain(`class="spot-number ${detail.urgency}"`);
  expect(html).toContain(`class="chip ${detail.assessment?.attention.status ?? "noPhotos"}"`);
}

function expectNothingUncomparedToBeLow({ photos, assessment, latestPhoto }) {
  const lowPhotos = photos.filter(({ attention }) => attention?.level === "low");
  expect(lowPhotos.filter(({ comparison }) => comparison === null)).toEqual([]);
  expect(assessment?.attention).toEqual(latestPhoto?.attention);
}

function expectWarningToBeAccountedFor(previousDetail, detail, reportedEffects) {
  const warning = previousDetail.assessment?.warning ?? null;
  if (getSeverity(detail.assessment?.warning ?? null) >= getSeverity(warning)) return;

  const isReported = reportedEffects.some(
    ({ loweredWarning }) => loweredWarning?.photoId === warning.photoId,
  );
  const warningIndex = detail.photos.findIndex(({ id }) => id === warning.photoId);
  const isReplaced =
    warningIndex !== -1 &&
    detail.spot.baselinePhotoId === previousDetail.spot.baselinePhotoId &&
    detail.photos
      .slice(warningIndex + 1)
      .some(
        ({ comparison, attention }) =>
          comparison?.isScaleVerified && attention?.level !== "unavailable",
      );
  expect(isReported || isReplaced).toBe(true);
}

it("keeps every view consistent and loses no warning over random edits and clock changes", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 6, maxLength: 12 }),
      async (commands) => {
        const services = await createOnboardedServices({ isPro: true });
        const photos = [SCENES[0], SCENES[2]].map((scene) => ({
          scene,
          renderSizePx: RENDER_SIZE_PX,
        }));
        const { spotId } = await seedSpot(services, { photos });

        let detail = await loadSpotDetail(services, spotId);
        for (const command of commands) {
          const previousDetail = detail;
          const reportedEffects = await runCommand(services, previousDetail, command);
          detail = await loadSpotDetail(services, spotId);

          await expectViewsToAgree(services, detail);
          expectNothingUncomparedToBeLow(detail);
          expectWarningToBeAccountedFor(previousDetail, detail, reportedEffects);
        }
      },
    ),
    { seed: 10, numRuns: 15 },
  );
});

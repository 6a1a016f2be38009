import { TEST_NOW } from "@tests/setup/createTestServices";
import { editStoredPhoto } from "@tests/setup/photoOperations";
import { createOnboardedServices, prepareNewPhoto, seedSpot } from "@tests/setup/seedData";
import { addDays, subDays } from "date-fns";
import fc from "fast-check";

import { createRadialPolygon } from "@/lib/geometry/radialProfile";
import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { movePhoto } from "@/lib/operations/photos/movePhoto";
import { savePhoto } from "@/lib/operations/photos/savePhoto";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { updatePhoto } from "@/lib/operations/photos/updatePhoto";
import { buildReport } from "@/lib/operations/reports/buildReport";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { getSeverity } from "@/lib/rules/attention/assessment";

const SCENES = [{}, { areaGrowthPct: 14 }, { areaGrowthPct: 45 }, { exposure: 0.08 }, { seed: 7 }];
const RENDER_SIZE_PX = 256;
const EDITS = [
  { crop: { center: [0, 0], fraction: 0.8, rotationDegrees: 90 } },
  { correction: { kind: "trace", contour: createRadialPolygon([0, 0], Array(32).fill(0.14)) } },
  { correction: { kind: "tap", seedPoint: [0.4, 0.4] } },
];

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
  fc.record({ kind: fc.constant("moveAway"), photoIndex }),
  fc.record({ kind: fc.constant("moveHere"), photoIndex }),
  fc.record({ kind: fc.constant("edit"), photoIndex, changes: fc.constantFrom(...EDITS) }),
  fc.record({ kind: fc.constant("setClock"), dayOffset }),
);

/** Returns the effects that the operation reported before it stored anything. */
async function runCommand(services, [{ spot, photos }, otherDetail], command) {
  const reportedEffects = [];
  const control = {
    confirmRevision: async (effects, destination) =>
      reportedEffects.push(effects, destination?.effects ?? effects) > 0,
  };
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
  } else if (command.kind === "moveHere") {
    const photo = otherDetail.photos[command.photoIndex % otherDetail.photos.length];
    if (photo)
      await movePhoto(services, { photoId: photo.id, destinationSpotId: spot.id }, control);
  } else if (photoId !== undefined) {
    if (command.kind === "edit") await editStoredPhoto(services, photoId, command.changes, control);
    if (command.kind === "moveAway") {
      await movePhoto(services, { photoId, destinationSpotId: otherDetail.spot.id }, control);
    }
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

function expectWarningToBeAccountedFor(previousDetail, detail, reportedEffects, canReplace) {
  const warning = previousDetail.assessment?.warning ?? null;
  if (getSeverity(detail.assessment?.warning ?? null) >= getSeverity(warning)) return;

  const isReported = reportedEffects.some(
    ({ loweredWarning }) => loweredWarning?.photoId === warning.photoId,
  );
  const warningIndex = detail.photos.findIndex(({ id }) => id === warning.photoId);
  const isReplaced =
    canReplace &&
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

jest.setTimeout(300_000);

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
        const spots = [await seedSpot(services, { photos }), await seedSpot(services, { photos })];
        const loadDetails = () =>
          Promise.all(spots.map(({ spotId }) => loadSpotDetail(services, spotId)));

        let details = await loadDetails();
        for (const command of commands) {
          const previousDetails = details;
          const reportedEffects = await runCommand(services, previousDetails, command);
          details = await loadDetails();

          await expectViewsToAgree(services, details[0]);
          // An edit always asks. Only a new photo or the clock may replace a warning unasked.
          const canReplace = ["capture", "import", "setClock"].includes(command.kind);
          details.forEach((detail, index) => {
            expectNothingUncomparedToBeLow(detail);
            expectWarningToBeAccountedFor(
              previousDetails[index],
              detail,
              reportedEffects,
              canReplace,
            );
          });
        }
      },
    ),
    { seed: 10, numRuns: 15 },
  );
});

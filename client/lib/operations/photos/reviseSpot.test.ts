import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";

import { upsertAnalysis } from "@/lib/database/analyses";
import { runTransaction } from "@/lib/database/connection";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { deletePhoto } from "./deletePhoto";
import { updatePhoto } from "./updatePhoto";

let services;
let detail;
beforeEach(async () => {
  services = await createOnboardedServices();
  const { spotId } = await seedSpot(services, { photos: [{}, {}, {}] });
  detail = await loadSpotDetail(services, spotId);
});

/** Runs `write` while the confirmation is open, and then confirms. */
function createInterruptingControl(write) {
  return { confirmRevision: () => write().then(() => true) };
}

function storeAreaChange(photo, relativeAreaPct) {
  const comparison = { ...photo.comparison, relativeAreaPct };
  return runTransaction(services.database, (transaction) =>
    upsertAnalysis(transaction, { ...photo, comparison }),
  );
}

it("stores an edit, and keeps a remeasurement that happened during its confirmation", async () => {
  const control = createInterruptingControl(() => storeAreaChange(detail.photos[1], 3));

  await deletePhoto(services, detail.photos[2].id, control);

  const { photos } = await loadSpotDetail(services, detail.spot.id);
  expect(photos).toMatchObject([{}, { comparison: { relativeAreaPct: 3 } }]);
});

it("refuses an edit that would remove a warning which appeared during its confirmation", async () => {
  const control = createInterruptingControl(() => storeAreaChange(detail.photos[2], 30));

  await expect(deletePhoto(services, detail.photos[2].id, control)).rejects.toMatchObject({
    code: "recordChanged",
  });
});

it("refuses an edit after another one changed a photo", async () => {
  const control = createInterruptingControl(() =>
    updatePhoto(services, detail.photos[1].id, { note: "Changed" }, CONFIRMING_CONTROL),
  );

  await expect(deletePhoto(services, detail.photos[2].id, control)).rejects.toMatchObject({
    code: "recordChanged",
  });
});

import { screen } from "@testing-library/react-native";
import { launchCapture, openCapture } from "@tests/setup/captureSteps";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { launchWithSpot } from "@tests/setup/renderApp";
import { saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { seedPhoto } from "@tests/setup/seedData";
import { findSpotRow, openSpot, openTimelinePhoto } from "@tests/setup/spotSteps";

import { BACKUP_SUGGESTION_TEXT } from "@/constants/text/backup";
import { updateSettings } from "@/lib/operations/settings/settings";

const YEAR_2029 = new Date(2029, 5, 1, 12);
const YEAR_2020 = new Date(2020, 5, 1, 12);
const GROWTH = { areaGrowthPct: 60 };

async function seedPhotoAt(services, spotId, takenAt, scene = {}) {
  services.clock.setNow(takenAt);
  await seedPhoto(services, spotId, { scene, isDateFromClock: true });
  services.clock.setNow(TEST_NOW);
}

describe.each([
  ["follow-up", [{}]],
  ["baseline", []],
])("after a %s that was saved with the clock in 2029", (_role, photos) => {
  async function captureGrowth() {
    const context = await launchWithSpot({ photos }, ({ services, spotId }) =>
      seedPhotoAt(services, spotId, YEAR_2029),
    );
    context.services.camera.scene = GROWTH;
    await openCapture();
    await takePhoto();
    await saveReviewedPhoto();
    return context;
  }

  it("growth reads Elevated, with a question about the date", async () => {
    await captureGrowth();

    expect(await screen.findByText(/^The area is \d+% larger/)).toBeOnTheScreen();
    expect(screen.getByText("When was this photo taken?")).toBeOnTheScreen();
  });

  it("the reminder counts from the photo with the right date", async () => {
    const { services } = await captureGrowth();

    const [firstReminder] = await services.reminderScheduler.listReminders();
    expect(firstReminder.fireAt).toEqual(new Date(2027, 5, 10, 19));
  });
});

describe("growth that is photographed with the clock in 2020", () => {
  it("asks in Review whether the phone's date is right", async () => {
    const { services } = await launchCapture({ spot: { photos: [{}] }, scene: GROWTH });
    services.clock.setNow(YEAR_2020);

    await takePhoto();

    expect(screen.getByText("Is this phone's date right?")).toBeOnTheScreen();
    expect(screen.getByText("Elevated")).toBeOnTheScreen();
  });

  it("stays Elevated once the clock is corrected, with a question about the date", async () => {
    await launchWithSpot({ photos: [{}, {}] }, ({ services, spotId }) =>
      seedPhotoAt(services, spotId, YEAR_2020, GROWTH),
    );
    expect(await findSpotRow()).toHaveAccessibleName(/Elevated/);

    await openSpot();

    expect(screen.getByText("Was the phone's date right?")).toBeOnTheScreen();
  });
});

it("suggests a backup although lastBackupAt is after the clock", async () => {
  await launchWithSpot({ photos: [{}] }, ({ services }) =>
    updateSettings(services, { lastBackupAt: YEAR_2029 }),
  );

  expect(await screen.findByText(BACKUP_SUGGESTION_TEXT.laterTitle)).toBeOnTheScreen();
});

it("shows a photo's stored day in a time zone in which takenAt is on the next day", async () => {
  await launchWithSpot({ photos: [{ takenAt: new Date(2027, 1, 1, 17) }] }, ({ services }) =>
    services.database.runStatement("UPDATE photos SET takenOn = '2027-01-31'"),
  );
  expect(await findSpotRow()).toHaveAccessibleName(/Last photo Jan 31/);

  await openSpot();
  await openTimelinePhoto(0);

  expect(screen.getByRole("button", { name: "Date taken, Jan 31, 2027" })).toBeOnTheScreen();
});

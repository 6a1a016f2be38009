import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, getTimelinePhotos, openSpot, pressButton } from "@tests/setup/spotSteps";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

async function renderWithoutFiles(photoIndex: number, keys: ("filePath" | "thumbnailPath")[]) {
  const services = await createOnboardedServices();
  const { spotId } = await seedSpot(services, { photos: [{}, {}] });
  const photo = (await loadSpotDetail(services, spotId)).photos[photoIndex];
  for (const key of keys) await services.fileStore.deleteFile(photo[key]);
  renderApp(services);
  await findSpotRow();
  return { services, photo };
}

function failImageLoad() {
  fireEvent(screen.getByTestId("stored-photo"), "error", { nativeEvent: { error: "not found" } });
}

it("regenerates a 256 px copy that fails to load and shows it again", async () => {
  const { services, photo } = await renderWithoutFiles(1, ["thumbnailPath"]);

  failImageLoad();

  await waitFor(async () =>
    expect(await services.fileStore.hasFile(photo.thumbnailPath)).toBe(true),
  );
  expect(await screen.findByTestId("stored-photo")).toBeOnTheScreen();
});

it("shows a placeholder on the row when both files are missing", async () => {
  await renderWithoutFiles(1, ["filePath", "thumbnailPath"]);

  failImageLoad();

  expect(await screen.findByRole("img", { name: "Photo missing" })).toBeOnTheScreen();
});

it("deletes the record of a missing photo", async () => {
  await renderWithoutFiles(1, ["filePath"]);
  await openSpot();
  await pressButton(/^Latest photo/);

  await pressButton("Delete record");
  await pressButton("Delete");
  await screen.findByRole("button", { name: "More actions" });

  await waitFor(() => expect(getTimelinePhotos()).toHaveLength(1));
});

it("replaces a missing baseline through the offer in Spot detail", async () => {
  await renderWithoutFiles(0, ["filePath", "thumbnailPath"]);
  await openSpot();

  await pressButton("Choose a new baseline");
  await pressButton("Set as baseline");
  await pressButton("Set baseline");
  await screen.findByText("Baseline changed");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Baseline photo, Feb 10, 2027" })).toBeEnabled();
  expect(screen.queryByText("The baseline photo is missing")).not.toBeOnTheScreen();
});

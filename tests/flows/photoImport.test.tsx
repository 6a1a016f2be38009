import { screen, waitFor } from "@testing-library/react-native";
import { openCapture } from "@tests/setup/captureSteps";
import { seedImportedSpot } from "@tests/setup/photoOperations";
import { launchWithSpot, renderApp } from "@tests/setup/renderApp";
import { confirmDate, loadPhotos } from "@tests/setup/reviewSteps";
import { createOnboardedServices } from "@tests/setup/seedData";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";

async function launchImport(files: [Uint8Array, string?, string?][]) {
  const context = await launchWithSpot({});
  for (const file of files) context.services.photoPicker.queuePhoto(...file);
  await openSpot();
  await chooseMenuAction("Import photos");
  return context;
}

it("saves dated files oldest first, and names those that it skips", async () => {
  const baseline = await renderSkinJpeg();
  const { services, spotId } = await launchImport([
    [await renderSkinJpeg({ areaGrowthPct: 30 }), "2026:05:01 10:00:00"],
    [new Uint8Array([1, 2, 3]), undefined, "broken.heic"],
    [baseline, undefined, "IMG-20240203-WA0001.jpg"],
    [baseline, "2025:01:01 10:00:00", "copy.jpg"],
  ]);

  await screen.findByRole("button", { name: "Done" });

  expect(screen.getByText("broken.heic")).toBeOnTheScreen();
  expect(screen.getByText("Already in this spot")).toBeOnTheScreen();
  expect(await loadPhotos(services, spotId)).toMatchObject([
    { takenOn: "2024-02-03", isBaseline: true },
    { takenOn: "2026-05-01", attention: { level: "elevated" } },
  ]);
});

it("saves an undated file once it has a date, and then deletes the picker's copy", async () => {
  const { services, spotId } = await launchImport([[await renderSkinJpeg()]]);

  await pressButton("1 photo needs a date");
  await confirmDate(new Date(2025, 0, 5, 12));
  await screen.findByRole("button", { name: /^Jan 5, 2025, Baseline/ });
  await pressButton("Done");

  await waitFor(() => expect(services.fileStore.cacheFiles.size).toBe(0));
  expect(await loadPhotos(services, spotId)).toMatchObject([{ takenOn: "2025-01-05" }]);
});

it("stops on a full disk, and resumes on Retry", async () => {
  const { services, spotId } = await launchImport([
    [await renderSkinJpeg(), "2026:05:01 10:00:00"],
  ]);
  services.disk.isFull = true;
  await screen.findByText("Not enough space");

  services.disk.isFull = false;
  await pressButton("Retry");

  await screen.findByRole("button", { name: "Done" });
  expect(screen.queryByText("Not enough space")).toBeNull();
  expect(await loadPhotos(services, spotId)).toHaveLength(1);
});

it("returns to the spot when the picker is cancelled", async () => {
  await launchImport([]);

  await screen.findByText("Bring in older photos");

  await waitFor(() => expect(screen.queryByText("Bring in older photos")).toBeNull());
});

it("refuses a single import that the spot already has", async () => {
  const services = await createOnboardedServices();
  await seedImportedSpot(services, [{}]);
  renderApp(services);
  await openCapture();

  services.photoPicker.queuePhoto(await renderSkinJpeg());
  await pressButton("Choose from photos");

  expect(await screen.findByText("Already in this spot")).toBeOnTheScreen();
});

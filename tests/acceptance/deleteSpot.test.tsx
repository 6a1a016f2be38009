import { screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";

it("acceptance 11: deleting a spot removes its records, files and reminder", async () => {
  const services = await createOnboardedServices();
  const { database, fileStore, reminderScheduler } = services;
  await seedSpot(services, { photos: [{}, {}, { symptomKinds: ["itchy"] }] });
  expect(await fileStore.listFiles()).toHaveLength(6);
  expect(await reminderScheduler.listReminders()).not.toEqual([]);
  renderApp(services);

  await openSpot();
  await chooseMenuAction("Edit spot");
  await pressButton("Delete spot");
  await pressButton("Delete");

  expect(await screen.findByText("No spots yet")).toBeOnTheScreen();
  for (const table of ["spots", "photos", "measurements", "comparisons", "symptoms"]) {
    expect(await database.queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect(await fileStore.listFiles()).toEqual([]);
  expect(await reminderScheduler.listReminders()).toEqual([]);
});

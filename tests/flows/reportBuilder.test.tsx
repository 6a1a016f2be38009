import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import {
  openReportBuilder,
  openReportPreview,
  setUpBuilder,
  toggleControl,
} from "@tests/setup/reportSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { seedZone } from "@tests/setup/seedZones";
import { pressButton } from "@tests/setup/spotSteps";

import { updateSettings } from "@/lib/operations/settings/settings";

describe("builder", () => {
  it("starts with the baseline and the latest photo selected", async () => {
    await setUpBuilder({ spots: [{ photos: [{}, {}, {}] }] });

    await pressButton(/^Choose photos of Left shoulder mole/);

    expect(await screen.findByRole("checkbox", { name: "Dec 10, 2026, Baseline" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Jan 10, 2027" })).not.toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Feb 10, 2027, Latest" })).toBeChecked();
  });

  it("adds a chosen photo to the report", async () => {
    await setUpBuilder({ spots: [{ photos: [{}, {}, {}] }] });

    await pressButton(/^Choose photos/);
    await toggleControl("checkbox", /^Jan 10, 2027/);
    await pressButton("Done");

    expect(await openReportPreview()).toContain('alt="Jan 10, 2027"');
  });

  it("locks the earliest photo when it precedes the baseline", async () => {
    await setUpBuilder({ spots: [{ photos: [{}, { isNewBaseline: true }] }] });

    await pressButton(/^Choose photos/);

    expect(await screen.findByRole("checkbox", { name: /Earliest/, checked: true })).toBeDisabled();
  });

  it("leaves out a spot that was unchecked", async () => {
    await setUpBuilder({ spots: [{ label: "Shoulder" }, { label: "Ankle" }] });

    await toggleControl("checkbox", /^Ankle/);

    expect(await openReportPreview()).not.toContain("Ankle");
  });

  it("starts with archived spots unchecked", async () => {
    await setUpBuilder({ spots: [{}, { label: "Ankle", status: "archived" }] });

    expect(await screen.findByRole("checkbox", { name: /^Ankle/ })).not.toBeChecked();
  });

  it("puts the saved name and history in the report", async () => {
    await setUpBuilder();
    await pressButton(/^About you/);
    fireEvent.changeText(await screen.findByLabelText("Your name"), "Sample Name");
    fireEvent.changeText(screen.getByLabelText("History"), "Two removals");
    await pressButton("Save");
    await screen.findByRole("button", { name: /^About you, .*Sample Name/ });

    expect(await openReportPreview()).toMatch(/Sample Name[^]*Two removals/);
  });

  it("starts with the date of birth that was saved before", async () => {
    const services = await createOnboardedServices();
    await seedSpot(services);
    await updateSettings(services, { reportBirthDay: "1980-03-03" });
    renderApp(services);
    await openReportBuilder();

    expect(await openReportPreview()).toContain("Born Mar 3, 1980");
  });

  it("selects only the spots that need attention with that preset", async () => {
    await setUpBuilder({
      spots: [{ label: "Ankle" }, { label: "Neck", photos: [{ symptomKinds: ["itchy"] }] }],
    });

    await toggleControl("radio", /^Needs attention, 1 spot/);

    expect(screen.getAllByRole("checkbox", { checked: true })).toEqual([
      screen.getByRole("checkbox", { name: /^Neck/ }),
    ]);
  });

  it("selects archived spots with the preset Everything", async () => {
    await setUpBuilder({ spots: [{}, { label: "Ankle", status: "archived" }] });

    await toggleControl("radio", /^Everything/);

    expect(screen.getByRole("checkbox", { name: /^Ankle/ })).toBeChecked();
  });

  it("adds a ticked zone photo to the report", async () => {
    const services = await createOnboardedServices();
    await seedSpot(services);
    await seedZone(services, { photos: [{}] });
    renderApp(services);
    await openReportBuilder();

    await pressButton(/^Skin area photos/);
    await toggleControl("checkbox", /^Upper back, Feb 10, 2027/);
    await pressButton("Done");

    expect(await openReportPreview()).toContain('alt="Skin area on Feb 10, 2027"');
  });

  it.each([
    [/^Measurement tables/, "<table"],
    [/^Trend charts/, "<polyline"],
  ])("leaves out %s when its switch is off", async (name, tag) => {
    await setUpBuilder({ spots: [{ photos: [{}, {}] }] });

    await toggleControl("switch", name);

    expect(await openReportPreview()).not.toContain(tag);
  });

  it("disables Preview when no spot is selected", async () => {
    await setUpBuilder();

    await pressButton("Select none");

    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
  });

  it("refuses 201 photos", async () => {
    await setUpBuilder({ copyCount: 200 });

    expect(
      screen.getByText(/You chose 201 photos, and a report holds up to 200/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
  });

  it("mounts only the visible rows of 400 spots", async () => {
    await setUpBuilder({ copyCount: 399 });

    expect((await screen.findAllByRole("checkbox")).length).toBeLessThan(30);
  });
});

describe("free tier", () => {
  it("previews a summary", async () => {
    await setUpBuilder({ isPro: false });

    expect(await openReportPreview()).toContain("Free version");
  });

  it("unlocks the options after a purchase from the gate", async () => {
    await setUpBuilder({ isPro: false });

    await pressButton("See Dapple Pro");
    await pressButton("Purchase");
    await pressButton("Done");

    expect(await screen.findByRole("switch", { name: /^Measurement tables/ })).toBeChecked();
  });
});

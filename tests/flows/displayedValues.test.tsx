import { getGroundTruth } from "@dev/syntheticSkin/getGroundTruth";
import { fireEvent, screen } from "@testing-library/react-native";
import { launchWithSpot, renderApp } from "@tests/setup/renderApp";
import { openReportPreview } from "@tests/setup/reportSteps";
import { extractText } from "@tests/setup/reportText";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { chooseMenuAction, getTimelinePhotos, openSpot } from "@tests/setup/spotSteps";

const RULER = { sizeReference: { frameWidthMm: 20, coin: null } };

function launchWithStoredValues(seed, sql) {
  return launchWithSpot(seed, ({ services }) => services.database.executeScript(sql));
}

async function readReportText() {
  await chooseMenuAction("Make a report");
  return extractText(await openReportPreview());
}

it.each([
  [9.6, /Low, Area \+9%/],
  [19.6, /Moderate, Area \+19%/],
])(
  "truncates relativeAreaPct=%d to agree with its level",
  async (relativeAreaPct, expectedLabel) => {
    await launchWithStoredValues(
      { photos: [{}, {}] },
      `UPDATE comparisons SET relativeAreaPct = ${relativeAreaPct}`,
    );

    await openSpot();

    expect(getTimelinePhotos()[0]).toHaveAccessibleName(expectedLabel);
  },
);

it("says how many photos the free border trend covered", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: [{}, {}, {}, {}] });
  renderApp(services);

  await openSpot();

  expect(screen.getByText("The border was checked over the last 3 photos.")).toBeOnTheScreen();
});

it("does not plot a traced contour on the border chart", async () => {
  const correction = { kind: "trace", contour: getGroundTruth({}).contour };
  await launchWithSpot({ photos: [{}, {}, { correction }] });
  await openSpot();

  fireEvent.press(screen.getByRole("tab", { name: "Border" }));

  expect(await screen.findByRole("img", { name: /^Border chart/ })).not.toHaveAccessibleName(
    /Feb 10, 2027/,
  );
});

it("prints no size that the app withholds because the baseline is uncertain", async () => {
  await launchWithStoredValues(
    { photos: [{}, RULER] },
    "UPDATE measurements SET contourConfidence = 0.2 WHERE photoId IN (SELECT baselinePhotoId FROM spots)",
  );
  await openSpot();

  expect(await readReportText()).not.toMatch(/\d\.\d\smm/);
});

import { waitFor } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { openReportBuilder, openReportPreview } from "@tests/setup/reportSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";

it("acceptance 7: Export shares a PDF with the images, tables and disclaimer, and nothing is shared before the tap", async () => {
  const services = await createOnboardedServices({ isPro: true });
  const { sharedFiles } = services.shareSheet;
  await seedSpot(services, { photos: [{}, { scene: { areaGrowthPct: 25 } }] });
  renderApp(services);

  await openReportBuilder();
  await openReportPreview();
  expect(sharedFiles).toEqual([]);
  await pressButton("Export");

  await waitFor(() => expect(sharedFiles).toMatchObject([{ kind: "pdf" }]));
  // The fake printer writes a PDF header followed by the HTML.
  const content = Buffer.from(sharedFiles[0].bytes).toString();
  expect(content).toMatch(/<img src="data:image\/jpeg;base64,[^"]+" alt="Baseline/);
  expect(content).toMatch(/<img src="data:image\/jpeg;base64,[^"]+" alt="Latest/);
  expect(content).toMatch(/<td data-title="Area"><p class="small">\+2\d%/);
  expect(content).toContain("It is not a diagnosis and does not replace medical care.");
});

import { screen, waitFor } from "@testing-library/react-native";
import { launchWithSpot } from "@tests/setup/renderApp";
import { openSpot, pressButton } from "@tests/setup/spotSteps";

const NOTICE_TITLE = "This spot was Elevated before";

it("shows a warning that the launch's remeasurement lowered, until it is dismissed", async () => {
  await launchWithSpot({ photos: [{}, {}] }, ({ services }) =>
    services.database.executeScript(
      "UPDATE measurements SET algorithmVersion = 1; UPDATE comparisons SET relativeAreaPct = 30",
    ),
  );
  await openSpot();
  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();

  await pressButton("Got it");

  await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).toBeNull());
});

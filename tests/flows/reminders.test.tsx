import { act, screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { openSpot } from "@tests/setup/spotSteps";

import { DUE_POLL_INTERVAL_MS } from "@/hooks/reminders/useDueRefresh";

afterEach(() => jest.useRealTimers());

it("counts a spot that becomes due while the app stays in the foreground", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { reminderMonths: 1, photos: [{}] });
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] });
  renderApp(services);
  await screen.findByText(/^Nothing is due/);

  services.clock.setNow(new Date(2027, 2, 10, 19));
  await act(() => jest.advanceTimersByTimeAsync(DUE_POLL_INTERVAL_MS));

  expect(await screen.findByText("1 spot is due")).toBeOnTheScreen();
});

it("says on Spot detail that notifications are off", async () => {
  const services = await createOnboardedServices();
  services.reminderScheduler.permission.promptResult = "denied";
  await seedSpot(services, { photos: [{}] });
  renderApp(services);

  await openSpot();

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

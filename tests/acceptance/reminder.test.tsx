import { renderApp } from "@tests/setup/renderApp";
import { createSpotInForm, saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { createOnboardedServices } from "@tests/setup/seedData";

import { updateSettings } from "@/lib/operations/settings/settings";

it("acceptance 8: a photo schedules a notification one month later at the chosen hour", async () => {
  const services = await createOnboardedServices();
  services.clock.setNow(new Date(2027, 2, 10, 12));
  services.reminderScheduler.permission.status = "granted";
  await updateSettings(services, { reminderHour: 8 });
  renderApp(services);
  await createSpotInForm("Every month");

  await takePhoto();
  await saveReviewedPhoto();

  const [firstReminder] = await services.reminderScheduler.listReminders();
  expect(firstReminder.fireAt).toEqual(new Date(2027, 3, 10, 8));
});

import { subDays } from "date-fns";

import { shouldSuggestBackup } from "./backupSuggestion";

const NOW = new Date(2027, 5, 1);

function getPastDate(dayCount: number | null) {
  return dayCount === null ? null : subDays(NOW, dayCount);
}

it.each([
  { name: "no photos", backupAge: null, dismissalAge: null, photoAges: [], expected: false },
  { name: "no backup yet", backupAge: null, dismissalAge: null, photoAges: [0], expected: true },
  {
    name: "a backup of 89 days",
    backupAge: 89,
    dismissalAge: null,
    photoAges: [1],
    expected: false,
  },
  {
    name: "a backup of 90 days",
    backupAge: 90,
    dismissalAge: null,
    photoAges: [95, 1],
    expected: true,
  },
  { name: "no newer photo", backupAge: 200, dismissalAge: null, photoAges: [201], expected: false },
  {
    name: "a dismissal of 89 days",
    backupAge: null,
    dismissalAge: 89,
    photoAges: [1],
    expected: false,
  },
  {
    name: "a dismissal of 90 days",
    backupAge: null,
    dismissalAge: 90,
    photoAges: [1],
    expected: true,
  },
])("returns $expected for $name", ({ backupAge, dismissalAge, photoAges, expected }) => {
  const settings = {
    lastBackupAt: getPastDate(backupAge),
    backupPromptDismissedAt: getPastDate(dismissalAge),
  };
  const photoDates = photoAges.map((dayCount) => subDays(NOW, dayCount));

  expect(shouldSuggestBackup(settings, photoDates, NOW)).toBe(expected);
});

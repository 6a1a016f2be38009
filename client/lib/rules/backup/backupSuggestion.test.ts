import { subDays } from "date-fns";

import { shouldSuggestBackup } from "./backupSuggestion";

const NOW = new Date(2027, 5, 1);

function getPastDate(dayCount: number | null) {
  return dayCount === null ? null : subDays(NOW, dayCount);
}

it.each([
  { name: "no photos", backupAge: null, dismissalAge: null, changeAges: [], expected: false },
  { name: "no backup yet", backupAge: null, dismissalAge: null, changeAges: [0], expected: true },
  {
    name: "a backup of 89 days",
    backupAge: 89,
    dismissalAge: null,
    changeAges: [1],
    expected: false,
  },
  {
    name: "a backup of 90 days",
    backupAge: 90,
    dismissalAge: null,
    changeAges: [95, 1],
    expected: true,
  },
  {
    name: "no newer change",
    backupAge: 200,
    dismissalAge: null,
    changeAges: [201],
    expected: false,
  },
  {
    name: "a dismissal of 89 days",
    backupAge: null,
    dismissalAge: 89,
    changeAges: [1],
    expected: false,
  },
  {
    name: "a dismissal of 90 days",
    backupAge: null,
    dismissalAge: 90,
    changeAges: [1],
    expected: true,
  },
])("returns $expected for $name", ({ backupAge, dismissalAge, changeAges, expected }) => {
  const settings = {
    lastBackupAt: getPastDate(backupAge),
    backupPromptDismissedAt: getPastDate(dismissalAge),
  };
  const changeDates = changeAges.map((dayCount) => subDays(NOW, dayCount));

  expect(shouldSuggestBackup(settings, changeDates, NOW)).toBe(expected);
});

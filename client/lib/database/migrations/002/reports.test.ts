import { createSqlJsDatabase } from "@tests/setup/sqlJsDatabase";

import { REPORTS_VERSION_2 } from "./reports";

it("lists every photo of a version 1 report's spots in photoIds", async () => {
  const database = createSqlJsDatabase();
  await database.executeScript(`
    CREATE TABLE photos (id TEXT, spotId TEXT);
    CREATE TABLE reports (spotIds TEXT, photoIds TEXT);
    INSERT INTO photos VALUES ('pictured', 'spot-a'), ('tabulated', 'spot-a'), ('other', 'spot-b');
    INSERT INTO reports VALUES ('["spot-a"]', '["pictured"]');
  `);

  await database.executeScript(REPORTS_VERSION_2);

  expect(await database.queryRows("SELECT photoIds FROM reports")).toEqual([
    { photoIds: '["pictured","tabulated"]' },
  ]);
});

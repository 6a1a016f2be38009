import { exportBackup, importBackup, readSpotRecords } from "@tests/builders/backup";
import { insertFixtureRecords } from "@tests/builders/fixtureRecords";
import { createOnboardedServices } from "@tests/setup/seedData";
import { difference } from "es-toolkit";

import { TABLE_RULES } from "@/lib/database/damage/tableRules";
import { launchApp, runLaunchMaintenance } from "@/lib/operations/app/launchApp";
import { createBackup } from "@/lib/operations/backup/createBackup";
import { remeasureOutdatedSpots } from "@/lib/operations/photos/remeasureSpots";
import { listDamagedItems } from "@/lib/operations/recovery/damagedItems";
import { listReports } from "@/lib/operations/reports/reports";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { listSpots } from "@/lib/operations/spots/listSpots";

import { cloneServices } from "./deviceState";

const KEY_COLUMN_PATTERN = /^id$|Id$/;
const TRUNCATED_JSON = '{"vi';

let fixture;

beforeAll(async () => {
  const services = await createOnboardedServices({ isPro: true });
  await insertFixtureRecords(services);
  const [{ spot, photos }] = await readSpotRecords(services);
  fixture = { services, spot, photos, backup: await exportBackup(services) };
});

async function cloneWithDamage(sql: string) {
  const services = await cloneServices(fixture.services);
  await services.database.executeScript(sql);
  return services;
}

async function listNames(sql: string): Promise<string[]> {
  return (await fixture.services.database.queryRows(sql)).map(({ name }) => name);
}

it("has repair rules for every table that holds records", async () => {
  const tableNames = await listNames("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(difference(tableNames, Object.keys(TABLE_RULES))).toEqual(["pendingErasure"]);
});

it.each(Object.keys(TABLE_RULES))(
  "opens, backs up and deletes with any column of %s damaged",
  async (tableName) => {
    const columnNames = await listNames(`SELECT name FROM pragma_table_info('${tableName}')`);

    for (const columnName of columnNames.filter((name) => !KEY_COLUMN_PATTERN.test(name))) {
      const services = await cloneWithDamage(
        `UPDATE ${tableName} SET ${columnName} = '${TRUNCATED_JSON}' WHERE rowid = 1`,
      );

      await launchApp(services);
      const spotCount = (await listSpots(services)).length;
      const { photoCount } = await loadSpotDetail(services, fixture.spot.id);
      await listReports(services);
      const { counts } = await importBackup(
        await createOnboardedServices(),
        await exportBackup(services),
      );
      await deleteSpot(services, fixture.spot.id);

      expect({ columnName, spotCount, photoCount, restoredCount: counts.photoCount }).toEqual({
        columnName,
        spotCount: 3,
        photoCount: 2,
        restoredCount: 3,
      });
    }
  },
);

describe("a truncated pin", () => {
  const DAMAGE_SQL = `UPDATE spots SET pin = '${TRUNCATED_JSON}' WHERE rowid = 1`;

  it("leaves the spot's warning, and is listed", async () => {
    const services = await cloneWithDamage(DAMAGE_SQL);

    const [{ assessment }] = await listSpots(services);

    expect(assessment.attention.level).toBe("elevated");
    expect(await listDamagedItems(services)).toMatchObject([
      { spotLabel: fixture.spot.label, columnNames: ["pin"] },
    ]);
  });

  it("is named by a backup", async () => {
    const services = await cloneWithDamage(DAMAGE_SQL);

    const { damagedItems } = await createBackup(services, fixture.backup);

    expect(damagedItems).toMatchObject([{ spotLabel: fixture.spot.label }]);
  });

  it("is put back by a restore", async () => {
    const services = await cloneWithDamage(DAMAGE_SQL);

    await importBackup(services, fixture.backup);

    expect((await readSpotRecords(services))[0].spot.pin).toEqual(fixture.spot.pin);
    expect(await listDamagedItems(services)).toEqual([]);
  });
});

it.each([
  ["a truncated contour", `UPDATE measurements SET contour = '${TRUNCATED_JSON}' WHERE rowid = 2`],
  ["a missing measurement", "DELETE FROM measurements WHERE rowid = 2"],
  ["a missing comparison", "DELETE FROM comparisons"],
])("recomputes %s", async (_damage, sql) => {
  const services = await cloneWithDamage(sql);
  await runLaunchMaintenance(services, await launchApp(services));
  await loadSpotDetail(services, fixture.spot.id);

  await remeasureOutdatedSpots(services);

  const { assessment, latestPhoto } = await loadSpotDetail(services, fixture.spot.id);
  expect(assessment.attention.level).toBe("elevated");
  expect(latestPhoto.measurement.contour).not.toEqual([]);
});

it("deletes a report whose ids are damaged along with any spot", async () => {
  const services = await cloneWithDamage(`UPDATE reports SET spotIds = '${TRUNCATED_JSON}'`);

  await deleteSpot(services, fixture.spot.id);

  expect(await listReports(services)).toEqual([]);
});

it("turns the app lock on when its setting is damaged", async () => {
  const services = await cloneWithDamage("UPDATE settings SET isAppLockEnabled = 7");

  expect((await launchApp(services)).settings.isAppLockEnabled).toBe(true);
});

it("deletes a spot on a full disk", async () => {
  const services = await cloneServices(fixture.services);
  services.disk.isFull = true;

  await deleteSpot(services, fixture.spot.id);

  expect(await listSpots(services)).toHaveLength(2);
});

import { insertFixtureRecords } from "@tests/builders/fixtureRecords";
import { createOnboardedServices } from "@tests/setup/seedData";

import { runRead, runTransaction } from "./connection";
import { deleteAllRows, selectReferencedPaths } from "./maintenance";

async function createFilledServices() {
  const services = await createOnboardedServices({ isPro: true });
  await insertFixtureRecords(services);
  return services;
}

it("finds a reference to every stored file", async () => {
  const { database, fileStore } = await createFilledServices();

  const paths = await runRead(database, selectReferencedPaths);

  expect(paths.sort()).toEqual((await fileStore.listFiles()).sort());
});

it("empties a table that no code lists", async () => {
  const { database } = await createFilledServices();
  await database.executeScript("CREATE TABLE added (id); INSERT INTO added VALUES (1);");

  await runTransaction(database, deleteAllRows);

  expect(await database.queryRows("SELECT id FROM added UNION ALL SELECT id FROM zones")).toEqual(
    [],
  );
});

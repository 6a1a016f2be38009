import { fileSystem, resetFileSystem, seedFile } from "@tests/device/fakeFileSystem";
import { openDatabaseAsync } from "expo-sqlite";

import { createDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

jest.mock("expo-file-system", () => jest.requireActual("@tests/device/fakeFileSystem"));
jest.mock("./backupExclusion", () => ({ excludeFromBackup: jest.fn() }));

const connection = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as never);
});

it("opens one connection in the prepared directory for concurrent calls", async () => {
  const database = createDatabase(() => "file:///database");

  await Promise.all([database.queryRows("SELECT 1"), database.queryRows("SELECT 2")]);

  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([
    ["dapple.db", {}, "file:///database"],
  ]);
});

it("sets the pragmas before the first statement", async () => {
  await createDatabase().executeScript("BEGIN");

  expect(connection.execAsync.mock.calls).toEqual([
    ["PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL;"],
    ["BEGIN"],
  ]);
});

it("binds the parameters of a statement", async () => {
  await createDatabase().runStatement("INSERT INTO t VALUES (?, ?)", ["a", null]);

  expect(connection.runAsync).toHaveBeenCalledWith("INSERT INTO t VALUES (?, ?)", ["a", null]);
});

it("returns the rows of a query", async () => {
  connection.getAllAsync.mockResolvedValue([{ id: 1 }]);

  expect(await createDatabase().queryRows("SELECT id FROM t")).toEqual([{ id: 1 }]);
});

it("does not open the database when prepareDirectory throws", async () => {
  const database = createDatabase(() => {
    throw new Error("exclusion failed");
  });

  await expect(database.queryRows("SELECT 1")).rejects.toThrow("exclusion failed");
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

it("closes a connection whose pragmas fail", async () => {
  connection.execAsync.mockRejectedValue(new Error("file is not a database"));

  await expect(createDatabase().queryRows("SELECT 1")).rejects.toThrow("file is not a database");
  expect(connection.closeAsync).toHaveBeenCalledTimes(1);
});

it("opens again after a failed open", async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error("unable to open"));
  const database = createDatabase();
  await expect(database.executeScript("BEGIN")).rejects.toThrow("unable to open");

  await database.executeScript("BEGIN");

  expect(connection.execAsync).toHaveBeenLastCalledWith("BEGIN");
});

it("maps SQLITE_FULL to storageFull", async () => {
  connection.runAsync.mockRejectedValue(new Error("Error code 13: database or disk is full"));

  await expect(createDatabase().runStatement("DELETE FROM t")).rejects.toMatchObject({
    code: "storageFull",
  });
});

it("closes the connection and moves the database with its WAL aside", async () => {
  resetFileSystem();
  for (const name of ["dapple.db", "dapple.db-wal"])
    seedFile(`file:///documents/private/database/${name}`, Uint8Array.of(1));
  const database = createDatabase();
  await database.executeScript("SELECT 1");

  await database.moveAside("setAside/1");

  expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  expect([...fileSystem.files.keys()]).toEqual([
    "file:///documents/private/files/setAside/1/dapple.db-wal",
    "file:///documents/private/files/setAside/1/dapple.db",
  ]);
});

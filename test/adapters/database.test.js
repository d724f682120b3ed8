import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { createDatabase } from "../../lib/adapters/database";
import { spyOnWarnings } from "./helpers";

jest.mock("expo-sqlite", () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

// expo-sqlite refuses to delete a file while any reference to it is open.
beforeEach(() => {
  jest.resetAllMocks();
  let referenceCount = 0;
  openDatabaseAsync.mockImplementation(async () => {
    referenceCount += 1;
    return { closeAsync: jest.fn(async () => (referenceCount -= 1)) };
  });
  deleteDatabaseAsync.mockImplementation(async () => {
    if (referenceCount > 0) throw new Error(`referenceCount is ${referenceCount}`);
  });
});

test("deletes rollcue.db after repeated and still pending opens", async () => {
  const database = createDatabase();
  database.open();
  database.open();

  await database.delete();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith("rollcue.db");
});

test("opens again after a failed open", async () => {
  const database = createDatabase();
  openDatabaseAsync.mockRejectedValueOnce(new Error("Disk full"));
  await expect(database.open()).rejects.toThrow("Disk full");

  await expect(database.open()).resolves.toHaveProperty("closeAsync");
});

test("opens a new connection after delete", async () => {
  const database = createDatabase();
  const firstConnection = await database.open();

  await database.delete();

  expect(await database.open()).not.toBe(firstConnection);
});

test("deletes a database that fails to close", async () => {
  spyOnWarnings();
  const database = createDatabase();
  openDatabaseAsync.mockResolvedValueOnce({
    closeAsync: () => Promise.reject(new Error("Corrupt")),
  });
  await database.open();

  await database.delete();

  expect(deleteDatabaseAsync).toHaveBeenCalledTimes(1);
});

import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { warnOnFailure } from "./warnOnFailure";

const DATABASE_NAME = "rollcue.db";

export function createDatabase() {
  // expo-sqlite counts references and refuses to delete an open file, so it is opened only once.
  let database = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function openDatabase() {
    database ??= await openDatabaseAsync(DATABASE_NAME);
    return database;
  }

  async function deleteDatabase() {
    // A corrupt database may fail to close, and is the one that most needs deleting.
    await warnOnFailure(`Closing ${DATABASE_NAME}`, () => database?.closeAsync());
    database = null;
    await deleteDatabaseAsync(DATABASE_NAME);
  }

  return {
    open: () => enqueueOperation(openDatabase),
    delete: () => enqueueOperation(deleteDatabase),
  };
}

import { advanceTime, createTestApp } from "../support/testApp";
import { getAppState, getNicknames, readDatabaseFile, writeDatabaseFile } from "./helpers";

const FILE_HEADER_SIZE = 100;

async function createAppWithNewerDatabase() {
  const app = await createTestApp();
  app.storage.sqlite.run("ALTER TABLE cameras ADD COLUMN colour TEXT; PRAGMA user_version = 99");
  return app;
}

async function createAppWithCorruptDatabase() {
  const app = await createTestApp();
  writeDatabaseFile(app, app.storage.sqlite.export().fill(0xa5, FILE_HEADER_SIZE));
  return app;
}

async function createAppWithMissingTable() {
  const app = await createTestApp();
  app.storage.sqlite.run("DROP TABLE presets");
  return app;
}

async function createAppWithUnopenableDatabase() {
  const app = await createTestApp();
  app.storage.faults.failsToOpen = true;
  return app;
}

const UNUSABLE_DATABASES = [
  ["a database that lacks a table", createAppWithMissingTable],
  ["a database that cannot be opened", createAppWithUnopenableDatabase],
];

/** Launches, then runs everything that can reach the services without a paired camera. */
async function exerciseApp(app) {
  await app.launch();
  await app.phone.quickActions.request("toggle");
  await app.phone.widget.draw();
  await app.services.retryLaunch();
  await advanceTime(120_000);
}

test("refuses a database from a newer version", async () => {
  const app = await createAppWithNewerDatabase();

  await app.launch();

  expect(getAppState(app)).toMatchObject({ launchState: "databaseTooNew", session: null });
});

test("leaves a database from a newer version byte-identical", async () => {
  const app = await createAppWithNewerDatabase();
  const expectedFile = readDatabaseFile(app);

  await exerciseApp(app);

  expect(readDatabaseFile(app)).toBe(expectedFile);
});

test.each([["a corrupt database", createAppWithCorruptDatabase], ...UNUSABLE_DATABASES])(
  "reports %s",
  async (_, createApp) => {
    const app = await createApp();

    await app.launch();

    expect(getAppState(app)).toMatchObject({ launchState: "storageFailed", session: null });
  },
);

test.each(UNUSABLE_DATABASES)("leaves %s byte-identical", async (_, createApp) => {
  const app = await createApp();
  const expectedFile = readDatabaseFile(app);

  await exerciseApp(app);

  expect(readDatabaseFile(app)).toBe(expectedFile);
});

// sql.js cannot export a corrupt file. The fake replaces `sqlite` when the file is deleted.
test("does not delete a corrupt database", async () => {
  const app = await createAppWithCorruptDatabase();
  const expectedDatabase = app.storage.sqlite;

  await exerciseApp(app);

  expect(app.storage.sqlite).toBe(expectedDatabase);
});

test("starts empty after the rider erases a corrupt database", async () => {
  const app = await createAppWithCorruptDatabase();
  await app.launch();

  await app.services.eraseDatabase();

  expect(getAppState(app)).toMatchObject({ launchState: "ready", cameras: [] });
});

test("finds the cameras on a retry after the database failed to open once", async () => {
  const app = await createAppWithUnopenableDatabase();
  await app.launch();

  app.storage.faults.failsToOpen = false;
  await app.services.retryLaunch();

  expect(getAppState(app).launchState).toBe("ready");
  expect(getNicknames(app)).toEqual(["Helmet"]);
});

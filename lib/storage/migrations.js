// Entry n upgrades schema version n to n + 1. A released entry is never edited: append a new one.
const MIGRATIONS = [
  `
  CREATE TABLE cameras (
    id TEXT PRIMARY KEY NOT NULL,
    ble_device_id TEXT NOT NULL UNIQUE,
    nickname TEXT NOT NULL,
    model_id INTEGER NOT NULL,
    model_name TEXT NOT NULL,
    firmware TEXT,
    paired_at TEXT NOT NULL,
    last_seen_at TEXT
  );
  CREATE TABLE camera_statuses (
    camera_id TEXT PRIMARY KEY NOT NULL REFERENCES cameras (id),
    connection TEXT NOT NULL,
    recording TEXT NOT NULL,
    mode TEXT,
    preset_id INTEGER,
    preset_name TEXT,
    battery_percent INTEGER,
    remaining_video_sec INTEGER,
    remaining_photos INTEGER,
    sd_status TEXT NOT NULL,
    recording_started_at TEXT,
    recording_elapsed_sec INTEGER,
    updated_at TEXT
  );
  CREATE TABLE presets (
    camera_id TEXT NOT NULL REFERENCES cameras (id),
    position INTEGER NOT NULL,
    id INTEGER NOT NULL,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    caption TEXT NOT NULL,
    PRIMARY KEY (camera_id, position)
  );
  CREATE TABLE hilight_marks (
    camera_id TEXT NOT NULL REFERENCES cameras (id),
    at TEXT NOT NULL,
    acknowledged INTEGER NOT NULL
  );
  `,
];

/** Upgrades `database`. Rejects with code "databaseTooNew", before any write, if it cannot. */
export async function migrateDatabase(database) {
  const { user_version: version } = await database.getFirstAsync("PRAGMA user_version");
  if (version > MIGRATIONS.length) {
    const message = `Schema version ${version} is newer than supported version ${MIGRATIONS.length}`;
    throw Object.assign(new Error(message), { code: "databaseTooNew" });
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(MIGRATIONS[index]);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

import { migrateDatabase } from "./migrations";
import { formatTime, parseCameraRow, parseStatusRow } from "./rows";

const CAMERA_CHILD_TABLES = ["camera_statuses", "presets", "hilight_marks"];

/** Every SQL statement of the app. Each function rejects when its statement fails. */
export function createRepository(databaseAdapter) {
  let database = null;
  let lastOperation = Promise.resolve();

  // withTransactionAsync captures every statement that runs meanwhile, so operations take turns.
  function enqueue(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function runStatement(sql, parameters) {
    return enqueue(() => database.runAsync(sql, parameters));
  }

  function runTransaction(task) {
    return enqueue(() => database.withTransactionAsync(task));
  }

  async function open() {
    database = await databaseAdapter.open();
    await migrateDatabase(database);
    await database.execAsync("PRAGMA foreign_keys = ON");
  }

  /** Resolves to the cameras in pairing order, with `storedStatus`, `presets`, `hilightCount`. */
  async function loadCameras() {
    const [cameraRows, statusRows, presetRows, hilightRows] = await Promise.all([
      database.getAllAsync("SELECT * FROM cameras ORDER BY rowid"),
      database.getAllAsync("SELECT * FROM camera_statuses"),
      database.getAllAsync("SELECT * FROM presets ORDER BY camera_id, position"),
      database.getAllAsync(
        "SELECT camera_id, SUM(acknowledged) AS count FROM hilight_marks GROUP BY camera_id",
      ),
    ]);

    const cameras = new Map();
    for (const row of cameraRows) {
      cameras.set(row.id, {
        ...parseCameraRow(row),
        storedStatus: null,
        presets: [],
        hilightCount: 0,
      });
    }
    for (const row of statusRows) cameras.get(row.camera_id).storedStatus = parseStatusRow(row);
    for (const { camera_id: cameraId, id, name, mode, caption } of presetRows) {
      cameras.get(cameraId).presets.push({ id, name, mode, caption });
    }
    for (const row of hilightRows) cameras.get(row.camera_id).hilightCount = row.count;
    return [...cameras.values()];
  }

  function saveCamera(camera) {
    return runStatement(
      `INSERT INTO cameras
         (id, ble_device_id, nickname, model_id, model_name, firmware, paired_at, last_seen_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         nickname = excluded.nickname, model_id = excluded.model_id,
         model_name = excluded.model_name, firmware = excluded.firmware,
         paired_at = excluded.paired_at, last_seen_at = excluded.last_seen_at`,
      [
        camera.id,
        camera.bleDeviceId,
        camera.nickname,
        camera.modelId,
        camera.modelName,
        camera.firmware,
        formatTime(camera.pairedAt),
        formatTime(camera.lastSeenAt),
      ],
    );
  }

  function renameCamera(cameraId, nickname) {
    return runStatement("UPDATE cameras SET nickname = ? WHERE id = ?", [nickname, cameraId]);
  }

  function saveLastSeen({ id, lastSeenAt, firmware }) {
    const sql = "UPDATE cameras SET last_seen_at = ?, firmware = ? WHERE id = ?";
    return runStatement(sql, [formatTime(lastSeenAt), firmware, id]);
  }

  function deleteCamera(cameraId) {
    return runTransaction(async () => {
      for (const table of CAMERA_CHILD_TABLES) {
        await database.runAsync(`DELETE FROM ${table} WHERE camera_id = ?`, [cameraId]);
      }
      await database.runAsync("DELETE FROM cameras WHERE id = ?", [cameraId]);
    });
  }

  function saveStatus(cameraId, status) {
    return runStatement(
      `INSERT OR REPLACE INTO camera_statuses
         (camera_id, connection, recording, mode, preset_id, preset_name, battery_percent,
          remaining_video_sec, remaining_photos, sd_status, recording_started_at,
          recording_elapsed_sec, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        cameraId,
        status.connection,
        status.recording,
        status.mode,
        status.presetId,
        status.presetName,
        status.batteryPercent,
        status.remainingVideoSec,
        status.remainingPhotos,
        status.sdStatus,
        formatTime(status.recordingStartedAt),
        status.recordingElapsedSec,
        formatTime(status.updatedAt),
      ],
    );
  }

  function replacePresets(cameraId, presets) {
    return runTransaction(async () => {
      await database.runAsync("DELETE FROM presets WHERE camera_id = ?", [cameraId]);
      for (const [position, { id, name, mode, caption }] of presets.entries()) {
        await database.runAsync(
          "INSERT INTO presets (camera_id, position, id, name, mode, caption) VALUES (?, ?, ?, ?, ?, ?)",
          [cameraId, position, id, name, mode, caption],
        );
      }
    });
  }

  function addHilightMark(cameraId, at) {
    const sql = "INSERT INTO hilight_marks (camera_id, at, acknowledged) VALUES (?, ?, 1)";
    return runStatement(sql, [cameraId, formatTime(at)]);
  }

  function deleteHilightMarks(cameraId) {
    return runStatement("DELETE FROM hilight_marks WHERE camera_id = ?", [cameraId]);
  }

  return {
    open,
    loadCameras,
    saveCamera,
    renameCamera,
    saveLastSeen,
    deleteCamera,
    saveStatus,
    replacePresets,
    addHilightMark,
    deleteHilightMarks,
  };
}

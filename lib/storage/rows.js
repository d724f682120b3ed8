import dayjs from "dayjs";

// Times are epoch milliseconds in memory and ISO 8601 text in the database.

export function formatTime(time) {
  return time === null ? null : dayjs(time).toISOString();
}

function parseTime(text) {
  return text === null ? null : dayjs(text).valueOf();
}

export function parseCameraRow(row) {
  return {
    id: row.id,
    bleDeviceId: row.ble_device_id,
    nickname: row.nickname,
    modelId: row.model_id,
    modelName: row.model_name,
    firmware: row.firmware,
    pairedAt: parseTime(row.paired_at),
    lastSeenAt: parseTime(row.last_seen_at),
  };
}

export function parseStatusRow(row) {
  return {
    connection: row.connection,
    recording: row.recording,
    mode: row.mode,
    presetId: row.preset_id,
    presetName: row.preset_name,
    batteryPercent: row.battery_percent,
    remainingVideoSec: row.remaining_video_sec,
    remainingPhotos: row.remaining_photos,
    sdStatus: row.sd_status,
    recordingStartedAt: parseTime(row.recording_started_at),
    recordingElapsedSec: row.recording_elapsed_sec,
    updatedAt: parseTime(row.updated_at),
  };
}

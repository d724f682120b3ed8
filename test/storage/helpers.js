export const TWO_CAMERAS = [{ nickname: "Helmet" }, { nickname: "Chest" }];

export function getAppState(app) {
  return app.services.appStore.getState();
}

export function getNicknames(app) {
  return getAppState(app).cameras.map(({ nickname }) => nickname);
}

/** Returns the number of rows that each table holds for `cameraId`. */
export function countCameraRows(app, cameraId) {
  function countRows(table, column = "camera_id") {
    return app.storage.selectRows(`SELECT * FROM ${table} WHERE ${column} = ?`, [cameraId]).length;
  }
  return {
    cameras: countRows("cameras", "id"),
    statuses: countRows("camera_statuses"),
    presets: countRows("presets"),
    hilightMarks: countRows("hilight_marks"),
  };
}

export function readDatabaseFile(app) {
  return Buffer.from(app.storage.sqlite.export()).toString("hex");
}

export function writeDatabaseFile(app, bytes) {
  const Database = app.storage.sqlite.constructor;
  app.storage.sqlite = new Database(bytes);
}

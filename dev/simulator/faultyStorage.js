const SLOW_OPEN_MS = 5000;

/** Wraps the real storage adapters so that they fail as `faults` says. */
export function createFaultyStorage({ database, keyValueStorage, faults }) {
  function failWhenFull(write) {
    return async (...parameters) => {
      if (faults.isStorageFull) throw new Error("Simulated fault: the disk is full");
      return write(...parameters);
    };
  }

  async function openDatabase() {
    const { launchFault } = faults;
    if (launchFault === "damaged") throw new Error("Simulated fault: the file is not a database");
    if (launchFault === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_OPEN_MS));
    const connection = await database.open();
    return {
      execAsync: (sql) => connection.execAsync(sql),
      getAllAsync: (sql) => connection.getAllAsync(sql),
      getFirstAsync: async (sql) =>
        launchFault === "newer" ? { user_version: 1000 } : connection.getFirstAsync(sql),
      runAsync: failWhenFull((sql, parameters) => connection.runAsync(sql, parameters)),
      withTransactionAsync: (task) => connection.withTransactionAsync(task),
    };
  }

  async function deleteDatabase() {
    faults.launchFault = null;
    await database.open();
    await database.delete();
  }

  return {
    database: { open: openDatabase, delete: deleteDatabase },
    keyValueStorage: {
      getItem: (key) => keyValueStorage.getItem(key),
      setItem: failWhenFull((key, value) => keyValueStorage.setItem(key, value)),
      removeItem: (key) => keyValueStorage.removeItem(key),
    },
  };
}

/**
 * The phone's storage, which outlives a process: a SQLite database on sql.js behind expo-sqlite's
 * async API, and a key-value store. `SQL` is the loaded sql.js module.
 */
export function createFakeStorage(SQL) {
  const storage = {
    sqlite: new SQL.Database(),
    values: new Map(),
    faults: { failsToOpen: false, failsToWrite: false, remainingWriteCount: Infinity },
    // Statements outside a transaction, and committed transactions.
    databaseWriteCount: 0,
    selectRows,
    attachProcess,
  };
  let isInTransaction = false;

  function selectRows(sql, parameters = []) {
    const [result] = storage.sqlite.exec(sql, parameters);
    const toRow = (values) =>
      Object.fromEntries(values.map((value, index) => [result.columns[index], value]));
    return result?.values.map(toRow) ?? [];
  }

  function endTransaction(statement) {
    if (isInTransaction) storage.sqlite.run(statement);
    isInTransaction = false;
  }

  /** Returns the adapters of one process. After `kill`, its calls neither act nor settle. */
  function attachProcess() {
    const { faults } = storage;
    let isKilled = false;

    function kill() {
      isKilled = true;
      endTransaction("ROLLBACK");
    }

    async function read(operation) {
      return isKilled ? new Promise(() => undefined) : operation();
    }

    async function write(operation) {
      if (!isKilled && faults.remainingWriteCount-- <= 0) kill();
      if (!isKilled && faults.failsToWrite) throw new Error("database or disk is full");
      return read(operation);
    }

    function runStatement(sql, parameters) {
      return write(() => {
        storage.sqlite.run(sql, parameters);
        if (!isInTransaction) storage.databaseWriteCount += 1;
      });
    }

    const connection = {
      getAllAsync: (sql, parameters) => read(() => selectRows(sql, parameters)),
      getFirstAsync: (sql, parameters) => read(() => selectRows(sql, parameters)[0] ?? null),
      runAsync: runStatement,
      execAsync: (sql) =>
        sql.startsWith("PRAGMA foreign_keys")
          ? read(() => storage.sqlite.run(sql))
          : runStatement(sql),
      async withTransactionAsync(task) {
        await read(() => {
          storage.sqlite.run("BEGIN");
          isInTransaction = true;
        });
        try {
          await task();
          await write(() => endTransaction("COMMIT"));
          storage.databaseWriteCount += 1;
        } catch (error) {
          endTransaction("ROLLBACK");
          throw error;
        }
      },
    };

    return {
      kill,
      database: {
        async open() {
          if (faults.failsToOpen) throw new Error("file is not a database");
          return connection;
        },
        async delete() {
          storage.sqlite.close();
          storage.sqlite = new SQL.Database();
          faults.failsToOpen = false;
        },
      },
      keyValueStorage: {
        getItem: (key) => read(() => storage.values.get(key) ?? null),
        setItem: (key, value) => write(() => storage.values.set(key, value)),
        removeItem: (key) => write(() => storage.values.delete(key)),
      },
    };
  }

  return storage;
}

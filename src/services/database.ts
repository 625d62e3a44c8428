export type SqlValue = string | number | Uint8Array | null;

/** Executes SQL. User text is always passed in `parameters`, never concatenated into `sql`. */
export interface SqlExecutor {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use only the
   * `transaction` executor: a statement on the database waits until the transaction has ended.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Serialises all work on one SQLite connection, so that no statement joins another caller's
 * transaction. `withExclusiveTransactionAsync` of expo-sqlite is unsuitable: it opens a second
 * connection, on which `PRAGMA foreign_keys` is off.
 */
export function createDatabase(connection: SqlExecutor): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task, task);
    queueTail = result;
    return result;
  }

  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeScript("BEGIN");
        try {
          const result = await task(connection);
          await connection.executeScript("COMMIT");
          return result;
        } catch (error) {
          await connection.executeScript("ROLLBACK");
          throw error;
        }
      }),
  };
}

/** Returns a database that calls `openDatabase` on first use, and again after a failure to open. */
export function createLazyDatabase(openDatabase: () => Promise<Database>): Database {
  let database: Database | undefined;

  async function getDatabase(): Promise<Database> {
    database ??= await openDatabase();
    return database;
  }

  return createDatabase({
    executeScript: async (sql) => (await getDatabase()).executeScript(sql),
    runStatement: async (sql, parameters) => (await getDatabase()).runStatement(sql, parameters),
    queryRows: async (sql, parameters) => (await getDatabase()).queryRows(sql, parameters),
  });
}

import pLimit from "p-limit";
import { causeOf, wordsOf } from "../problems/cause";
import { checkForDamage } from "./damage";
import type { SqlDriver, SqlReader } from "./sql";
import { countWrite } from "./write-count";

export class NewerDatabaseError extends Error {
  constructor(version: number, known: number) {
    super(`The database has version ${version}; this app reads up to ${known}.`);
  }
}

const CONNECTION_SETUP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -64000;
  -- Without a limit, the log would stay as large as the largest import.
  PRAGMA journal_size_limit = 8000000;
`;

/** One connection behind one queue, since a statement would otherwise join another's transaction. */
export class Database {
  private readonly inTurn = pLimit(1);
  private rollbackOwed = false;
  /** How many jobs have been asked for. While it stays the same, nobody is using the database. */
  jobCount = 0;

  private constructor(
    private readonly sql: SqlDriver,
    private readonly onDamage?: () => void,
  ) {}

  /** Brings the file up to date. One that cannot be read is closed as it was found. */
  static async open(
    sql: SqlDriver,
    migrations: readonly string[],
    onDamage?: () => void,
  ): Promise<Database> {
    const database = new Database(sql, onDamage);
    try {
      const [row] = await sql.all<{ user_version: number }>("PRAGMA user_version");
      const version = row?.user_version ?? 0;
      if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
      await sql.exec(CONNECTION_SETUP);
      for (const [index, migration] of migrations.entries()) {
        if (index < version) continue;
        await database.migrate(migration, index + 1);
      }
      return database;
    } catch (error) {
      await sql.close();
      throw error;
    }
  }

  /** Whether a job that came now would have to wait. */
  get isBusy(): boolean {
    return this.inTurn.activeCount + this.inTurn.pendingCount > 0;
  }

  /** Runs `job` with the connection to itself. A job must not wait for another job. */
  withConnection<Result>(job: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    this.jobCount++;
    return this.inTurn(async () => {
      // A rollback can fail too. The job must not join that transaction, and be lost with it.
      if (this.rollbackOwed) await this.rollBack();
      try {
        return await job(this.sql);
      } catch (error) {
        if (causeOf(error) === "damaged") this.onDamage?.();
        throw error;
      }
    });
  }

  read<Result>(query: (sql: SqlReader) => Promise<Result>): Promise<Result> {
    return this.withConnection(query);
  }

  transaction<Result>(job: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.withConnection(() => this.transact(job));
  }

  /**
   * For a job that adds much. The log would have each new page written twice, and need as much room
   * again. A rollback journal is as safe, and holds only the pages that were there before.
   */
  largeTransaction<Result>(job: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.withConnection(async (sql) => {
      // The switch fails while another process has the file open, which only costs speed.
      const switchTo = (mode: string): Promise<void> =>
        sql.exec(`PRAGMA journal_mode = ${mode}`).catch(() => undefined);
      await switchTo("DELETE");
      return this.transact(job).finally(() => switchTo("WAL"));
    });
  }

  /** The log holds earlier copies of pages, and with them text that has since been erased. */
  emptyLog(): Promise<void> {
    return this.withConnection((sql) => sql.exec("PRAGMA wal_checkpoint(TRUNCATE)"));
  }

  /**
   * Writes the file anew. `secure_delete` zeroes a deleted row, but not the copy that SQLite can
   * leave behind when it moves rows between pages.
   */
  async scrub(): Promise<void> {
    await this.emptyLog();
    await this.withConnection((sql) => sql.exec("VACUUM"));
    await this.emptyLog();
  }

  close(): Promise<void> {
    return this.inTurn(() => this.sql.close());
  }

  private async transact<Result>(job: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    const { sql } = this;
    await sql.run("BEGIN IMMEDIATE");
    try {
      const result = await job(sql);
      await sql.run("COMMIT");
      return result;
    } catch (error) {
      this.rollbackOwed = true;
      await this.rollBack().catch(() => undefined);
      throw error;
    } finally {
      countWrite(sql);
    }
  }

  private async migrate(script: string, version: number): Promise<void> {
    try {
      await this.transaction((sql) => sql.exec(`${script}; PRAGMA user_version = ${version}`));
    } catch (error) {
      // A damaged row reads as empty, and then shows only as a broken constraint.
      if (causeOf(error) === "unexpected") await checkForDamage(this.sql);
      throw error;
    }
  }

  private async rollBack(): Promise<void> {
    await this.sql.run("ROLLBACK").catch((error: unknown) => {
      // After a full disk or an I/O error, SQLite has rolled back by itself.
      if (!wordsOf(error).includes("no transaction is active")) throw error;
    });
    this.rollbackOwed = false;
  }
}

import { Database } from 'node-sqlite3-wasm';

/** expo-sqlite's native half, as its `NativeDatabase.ts` and `NativeStatement.ts` declare it. */
export function nativeSqlite(folder: string) {
  class NativeStatement {
    source = '';
    rows: Record<string, unknown>[] = [];
    columns: string[] = [];

    async runAsync({ file }: NativeDatabase, params: Record<string, string>) {
      this.rows = file.all(this.source, Object.values(params));
      const first = this.rows.shift() ?? {};
      this.columns = Object.keys(first);
      return { lastInsertRowId: 0, changes: 0, firstRowValues: Object.values(first) };
    }
    getColumnNamesAsync = async () => this.columns;
    getAllAsync = async () => this.rows.map((row) => Object.values(row));
    stepAsync = async () => null;
    finalizeAsync = async () => {};
  }

  class NativeDatabase {
    file: Database;

    constructor(path: string) {
      this.file = new Database(path);
    }
    initAsync = async () => {};
    execAsync = async (source: string) => this.file.exec(source);
    prepareAsync = async (statement: NativeStatement, source: string) =>
      Object.assign(statement, { source });
    closeAsync = async () => this.file.close();
  }

  return {
    defaultDatabaseDirectory: folder,
    ensureDatabasePathExistsAsync: async () => {},
    NativeDatabase,
    NativeStatement,
  };
}

declare module "expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS" {
  export class AccessHandlePoolVFS {
    constructor(name: string, module: unknown);
    isReady(): Promise<boolean>;
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
    jWrite(file: number, data: Uint8Array, offset: number): number;
    jTruncate(file: number, size: number): number;
    jSync(file: number, flags: number): number;
  }
}

declare module "expo-sqlite/web/wa-sqlite/sqlite-api" {
  export interface SqliteApi {
    column_blob(statement: number, column: number): Uint8Array;
  }
  export function Factory(module: unknown): SqliteApi;
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the journal uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlConnection>;
  remove(name: string): Promise<void>;
}

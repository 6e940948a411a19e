/** Rows as one JSON array for each column. With no rows, each is null. */
export type Columns = (unknown[] | null)[];

export interface ByColumn<Row> {
  /** SQL for the `Columns` of the rows that `rows` selects, in their order. */
  sql(rows: string): string;
  /** A null leaves its field out. */
  read(columns: Columns): Row[];
}

/**
 * For long lists, which PostgreSQL writes by column in half the time that it takes to write an
 * object for each row. `fields` has the SQL for each field.
 */
export function byColumn<Row>(fields: { [Name in keyof Row]-?: string }): ByColumn<Row> {
  const names = Object.keys(fields);
  const lists = Object.values<string>(fields).map((value) => `json_agg(${value})`);
  return {
    sql: (rows) => `(select json_build_array(${lists.join()}) from (${rows}) listed_rows)`,
    read(columns) {
      const rows = (columns[0] ?? []).map((): Record<string, unknown> => ({}));
      names.forEach((name, column) => {
        rows.forEach((row, at) => {
          const value = columns[column]?.[at];
          if (value !== null) row[name] = value;
        });
      });
      return rows as Row[];
    },
  };
}

import { hash } from 'node:crypto';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database, Db } from './database';

/** Stands for each input while a query is built, before any value is known. */
export type Slots<Input> = { [Key in keyof Input]-?: RawBuilder<NonNullable<Input[Key]>> };

export type Statement<Input, Row> = (db: Database, input: Input) => Promise<Row[]>;

class Slot<Input> {
  constructor(readonly key: keyof Input) {}
}

/**
 * For the hottest reads, where building and planning a query costs more than running it.
 * The SQL is built once. PostgreSQL keeps its plan too, unless the best plan depends on the values.
 */
export function prepared<Input, Row>(
  build: (db: Db, slots: Slots<Input>) => Compilable<Row>,
  { planEachTime = false } = {},
): Statement<Input, Row> {
  const slots = new Proxy({} as Slots<Input>, {
    get: (_, key) => sql.val(new Slot(key as keyof Input)),
  });
  let query: CompiledQuery<Row> | undefined;
  let name: string | undefined;
  let columns: string[] | undefined;

  return async (db, input) => {
    query ??= build(db, slots).compile();
    if (!planEachTime) name ??= hash('sha1', query.sql);
    const { rows, fields } = await db.pool.query<unknown[]>({
      name,
      text: query.sql,
      values: query.parameters.map((value) =>
        value instanceof Slot ? input[(value as Slot<Input>).key] : value,
      ),
      rowMode: 'array',
    });
    const names = (columns ??= fields.map((field) => camelCase(field.name)));
    return rows.map((values) => {
      const row: Record<string, unknown> = {};
      names.forEach((column, index) => (row[column] = values[index]));
      return row as Row;
    });
  };
}

function camelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

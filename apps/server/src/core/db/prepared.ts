import { hash } from 'node:crypto';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import { Database, type Db } from './database';

/** Stands for each input while a query is built, before any value is known. */
export type Slots<Input> = { [Key in keyof Input]-?: RawBuilder<NonNullable<Input[Key]>> };

export type Statement<Input, Row> = (db: Db, input: Input) => Promise<Row[]>;

class Slot<Input> {
  constructor(readonly key: keyof Input) {}
}

/**
 * For the hottest reads, where building and planning a query costs more than running it.
 * The SQL is built once. PostgreSQL keeps its plan too, unless the best plan depends on the values.
 */
export function prepared<Input, Row>(
  build: (db: Db, slots: Slots<Input>) => Compilable<Row> | RawBuilder<Row>,
  { planEachTime = false } = {},
): Statement<Input, Row> {
  const slots = new Proxy({} as Slots<Input>, {
    get: (_, key) => sql.val(new Slot(key as keyof Input)),
  });
  let query: CompiledQuery<Row> | undefined;
  let name: string | undefined;
  let columns: string[] | undefined;

  return async (db, input) => {
    query ??= build(db, slots).compile(db);
    const values = query.parameters.map((value) =>
      value instanceof Slot ? input[(value as Slot<Input>).key] : value,
    );
    // A transaction keeps its connection to itself, so the SQL goes through it unnamed.
    if (!(db instanceof Database))
      return (await db.executeQuery<Row>({ ...query, parameters: values })).rows;

    if (!planEachTime) name ??= hash('sha1', query.sql);
    const { rows, fields } = await db.pool.query<unknown[]>({
      name,
      text: query.sql,
      values,
      rowMode: 'array',
    });
    const names = (columns ??= fields.map((field) => camelCase(field.name)));
    return rows.map((cells) => {
      const row: Record<string, unknown> = {};
      names.forEach((column, index) => (row[column] = cells[index]));
      return row as Row;
    });
  };
}

/** Hides a value from the planner, which would otherwise plan anew each time it saw a small one. */
export function unplanned<Value>(
  value: Value | RawBuilder<Value>,
  type: string,
): RawBuilder<Value> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

function camelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

import type { ColumnDefinitionBuilder, CreateIndexBuilder, CreateTableBuilder, Kysely } from 'kysely';

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export function requiredKey(table: string): (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder {
  return (column) => column.notNull().references(`${table}.id`);
}

export function tableWithId(db: Kysely<unknown>, name: string): CreateTableBuilder<string, 'id'> {
  return db.schema.createTable(name).addColumn('id', 'text', (column) => column.primaryKey().notNull());
}

export function farmTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, 'id' | 'farm_id'> {
  return tableWithId(db, name).addColumn('farm_id', 'text', requiredKey('farms'));
}

export function index(db: Kysely<unknown>, table: string, name: string, columns: string[]): CreateIndexBuilder<string> {
  return db.schema.createIndex(`${table}_${name}`).on(table).columns(columns);
}

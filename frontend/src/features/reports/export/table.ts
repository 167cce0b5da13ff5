export type Cell = string | number | null | undefined;

export interface Column {
  label: string;
  /** Set on a column of figures: how many decimals it is printed with. */
  decimals?: number;
  /** Too much for a sheet of paper. */
  csvOnly?: boolean;
}

export interface Table {
  title: string;
  /** Printed under the title. */
  remark?: string;
  /** The last row sums up the others. */
  hasTotal?: boolean;
  columns: Column[];
  rows: Cell[][];
}

export function tableOf<Item>(title: string, items: Item[], columns: (Column & { cell(item: Item): Cell })[]): Table {
  return { title, columns, rows: items.map((item) => columns.map(({ cell }) => cell(item))) };
}

import Papa from 'papaparse';

/** Without it, Excel reads a CSV file in the system code page and garbles Hebrew. */
export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_BREAK = '\r\n';
/** A spreadsheet evaluates a cell that starts with one of these, also after white space. */
const FORMULA_START = /^\s*[=+\-@]/;

export type CsvRow = (string | number)[];

/** Returns one terminated line per row. A cell that looks like a formula gets a leading `'`. */
export function formatCsvRows(rows: CsvRow[]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_START }) + LINE_BREAK;
}

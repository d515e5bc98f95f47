import Papa from 'papaparse';

/** Without it, Excel reads the file in the computer's own encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/**
 * Text that a spreadsheet would turn into something else, and that therefore
 * gets an apostrophe: a formula, "007", a barcode, "2E1", or a date like "1-2".
 */
const MISREAD_TEXT = /^[=+\-@\t\r]|^(0\d+|\d{12,}|\d+e\d+|\d+[-/]\d+)$/i;

export type Cell = string | number | undefined;

export function csvLines(rows: Cell[][]): string {
  return Papa.unparse(rows, {newline: LINE_END, escapeFormulae: MISREAD_TEXT});
}

/** Puts blocks of `csvLines` together as a file. */
export function csvText(headings: string[], blocks: string[]): string {
  const lines = [csvLines([headings]), ...blocks].join(LINE_END);
  return BYTE_ORDER_MARK + lines + LINE_END;
}

/** Also matches a formula behind apostrophes, which makes the escape reversible. */
export const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Removes the apostrophe that the CSV export puts before a cell matching `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
    return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

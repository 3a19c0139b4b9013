import Papa from 'papaparse';

import { compareDates } from '../imports/nightRanking';
import { visitInSteps, type Steps } from '../imports/steps';
import { roundHalfUp } from '../math';
import { NIGHT_COLUMNS, type ExportedField } from './nightColumns';
import type { Night } from '../nights/night';

const FIELDS = Object.keys(NIGHT_COLUMNS) as ExportedField[];
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches the escape character, so that the importer can always remove one. */
const FORMULA_START_PATTERN = /^[=+\-@\s']/;
const EFFICIENCY_DECIMAL_COUNT = 4;

/** The text of a CSV file with a header and one row per night, oldest first. */
export function* formatNightsCsv(nights: readonly Night[]): Steps<string> {
  const lines = [formatLine(FIELDS.map((field) => NIGHT_COLUMNS[field][0]))];
  yield* visitInSteps([...nights].sort(compareDates), (night) => {
    const row = { ...night, efficiency: roundHalfUp(night.efficiency, EFFICIENCY_DECIMAL_COUNT) };
    lines.push(formatLine(FIELDS.map((field) => row[field])));
  });
  return BYTE_ORDER_MARK + lines.join('');
}

function formatLine(cells: unknown[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_START_PATTERN })}\r\n`;
}

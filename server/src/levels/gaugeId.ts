import { RowSkipped } from '../importing/errors';
import type { Fields } from '../importing/fields';

export const gaugeNumber = /^\w[\w./-]{0,39}$/;

/** A gauge's official number. Spreadsheets append ".0" to it, or round a long one to "2,77E+12". */
export function readGaugeId(fields: Fields<'gaugeId'>): string {
  const text = fields.text('gaugeId');
  const id = /^\d{1,3}([., ]\d{3})+$/.test(text)
    ? text.replace(/\D/g, '')
    : text.replace(/^(\d+)[.,]0+$/, '$1');
  if (!gaugeNumber.test(id) || /^[\d.]+E-?\d+$/i.test(id)) {
    throw new RowSkipped('gaugeId is not a gauge number such as 2750010', text);
  }
  return id;
}

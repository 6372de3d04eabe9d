export interface Range {
  min: number;
  max: number;
}

const plain = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const groupedByComma = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const groupedByPoint = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const groupingSpace = /(?<=\d)[\s'’](?=\d{3}(\D|$))/g;

/** Every number that a text can mean: "3,5" has one reading, "1.234" has two, the decimal one first. */
export function numberReadings(text: string): number[] {
  const digits = text.replace('−', '-').replace(groupingSpace, '');
  const readings: number[] = [];
  if (plain.test(digits)) readings.push(Number(digits.replace(',', '.')));
  if (groupedByComma.test(digits)) readings.push(Number(digits.replaceAll(',', '')));
  if (groupedByPoint.test(digits)) readings.push(Number(digits.replaceAll('.', '').replace(',', '.')));
  return readings;
}

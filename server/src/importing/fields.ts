import { FileRefused, quoted, RowSkipped } from './errors';
import { numberReadings, type Range } from './numbers';
import { readTime } from './times';

const noValue = /^(-+|–|—|n\/a|#n\/a|#nv|na|nan|null|none)?$/i;

/** The values of one row or record, read as people write them. A getter throws for a bad value. */
export class Fields<Name extends string> {
  /** Where the format implies a `decimalMark`, as JSON does, "1.234" is not ambiguous. */
  constructor(
    readonly place: string,
    private readonly cell: (name: Name) => string | undefined,
    private readonly decimalMark?: '.' | ',',
  ) {}

  /** Trimmed, with runs of spaces, line breaks and control characters as one space. */
  optionalText(name: Name): string | null {
    const cell = this.cell(name) ?? '';
    if (cell.includes('\uFFFD')) {
      throw new FileRefused(
        `${this.place}: ${quoted(cell)} is not UTF-8. Save the file as UTF-8 ("CSV UTF-8" in Excel).`,
      );
    }
    const text = cell
      .replace(/(?!\u200D)\p{Cf}|\p{Surrogate}/gu, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    return noValue.test(text) ? null : text.normalize();
  }

  text(name: Name): string {
    return present(name, this.optionalText(name));
  }

  /** The range also settles most doubts: a pressure of "1.013" can only be 1013. */
  optionalNumber(name: Name, { min, max }: Range): number | null {
    const text = this.optionalText(name);
    if (text === null) return null;
    const readings = numberReadings(text);
    if (readings.length === 0) throw new RowSkipped(`${name} is not a number`, text);
    const [value, other] = readings.filter((reading) => reading >= min && reading <= max);
    if (value === undefined) throw new RowSkipped(`${name} is not between ${min} and ${max}`, text);
    if (other !== undefined && !(this.decimalMark && text.includes(this.decimalMark))) {
      throw new FileRefused(
        `${this.place}: ${name} ${quoted(text)} can mean ${value} or ${other}. Write it without a thousands separator, or with fewer decimals.`,
      );
    }
    return value;
  }

  number(name: Name, range: Range): number {
    return present(name, this.optionalNumber(name, range));
  }

  optionalTime(name: Name): Date | null {
    const text = this.optionalText(name);
    if (text === null) return null;
    const reading = readTime(text);
    switch (reading) {
      case 'unreadable':
        throw new RowSkipped(`${name} is not a date such as 2026-05-31 14:00 or 31.05.2026 14:00`, text);
      case 'clock change':
        throw new RowSkipped(`${name} falls in a clock change and needs an offset such as +01:00`, text);
      case 'ambiguous day':
        throw new FileRefused(
          `${this.place}: ${name} ${quoted(text)} can start with the day or the month. Write dates as 2026-05-31 or 31.05.2026.`,
        );
      default:
        return reading;
    }
  }

  time(name: Name): Date {
    return present(name, this.optionalTime(name));
  }
}

function present<Value>(name: string, value: Value | null): Value {
  if (value === null) throw new RowSkipped(`no ${name}`);
  return value;
}

import type { Notation, UnitSystem } from '@petri/contract/units';

type WeatherQuantity =
  | 'temperature'
  | 'waterTemperature'
  | 'precipitation'
  | 'wind'
  | 'cloud'
  | 'pressure'
  | 'pressureChange'
  | 'distance';

interface Unit {
  symbol: string;
  decimals: number;
  /** From the unit that the server sends. */
  convert: (value: number) => number;
}

const unit = (symbol: string, decimals: number, factor = 1, offset = 0): Unit => ({
  symbol,
  decimals,
  convert: (value) => value * factor + offset,
});
const inHgPerHpa = 0.02953;

const units: Record<WeatherQuantity, Record<UnitSystem, Unit>> = {
  temperature: { metric: unit('°C', 0), imperial: unit('°F', 0, 1.8, 32) },
  waterTemperature: { metric: unit('°C', 1), imperial: unit('°F', 0, 1.8, 32) },
  precipitation: { metric: unit('mm', 1), imperial: unit('in', 2, 1 / 25.4) },
  wind: { metric: unit('km/h', 0, 3.6), imperial: unit('mph', 0, 2.23694) },
  cloud: { metric: unit('%', 0), imperial: unit('%', 0) },
  pressure: { metric: unit('hPa', 0), imperial: unit('inHg', 2, inHgPerHpa) },
  pressureChange: { metric: unit('hPa', 1), imperial: unit('inHg', 2, inHgPerHpa) },
  distance: { metric: unit('km', 1), imperial: unit('mi', 1, 0.621371) },
};

export const noValue = '–';

export interface WeatherUnits {
  symbol: (quantity: WeatherQuantity) => string;
  /** The bare number, or a dash for a missing value. */
  amount: (quantity: WeatherQuantity, value: number | null) => string;
  withUnit: (quantity: WeatherQuantity, value: number | null) => string;
}

export function weatherUnits({ units: system, language }: Notation): WeatherUnits {
  const symbol: WeatherUnits['symbol'] = (quantity) => units[quantity][system].symbol;
  const amount: WeatherUnits['amount'] = (quantity, value) => {
    if (value === null) return noValue;
    const { convert, decimals } = units[quantity][system];
    const rounded = Number(convert(value).toFixed(decimals));
    const write = (shown: number): string =>
      shown
        .toFixed(decimals)
        .replace('.', language === 'de' ? ',' : '.')
        .replace('-', '−');
    if (quantity === 'pressureChange' && rounded > 0) return `+${write(rounded)}`;
    // Drizzle must not read as dry.
    if (quantity === 'precipitation' && rounded === 0) return value > 0 ? `<${write(10 ** -decimals)}` : '0';
    return write(rounded);
  };
  return {
    symbol,
    amount,
    withUnit: (quantity, value) =>
      value === null ? noValue : `${amount(quantity, value)}\u00a0${symbol(quantity)}`,
  };
}

const compassPoints = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassPoint(degrees: number): (typeof compassPoints)[number] {
  return compassPoints[Math.round(degrees / 45) % 8] ?? 'n';
}

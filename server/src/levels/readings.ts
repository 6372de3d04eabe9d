import type { Position } from '@petri/contract/geo';
import type { Range } from '../importing/numbers';

/** What a file says about one gauge at one time. It may know only one of the two values. */
export interface Reading {
  gaugeId: string;
  measuredAt: Date;
  levelCm: number | null;
  waterTempC: number | null;
}

export interface Station extends Position {
  id: string;
  waterName: string;
}

export interface LevelFileOptions {
  /** For a file that names no gauge. */
  gauge?: string;
  /** The series of such a file, where it is not the level in cm. */
  series?: 'level' | 'temperature';
}

/** Reservoirs are gauged from sea level. Beyond these lie the markers for "no value": -777, -999, 99999. */
export const levelRange: Range = { min: -700, max: 99_000 };
export const temperatureRange: Range = { min: -3, max: 40 };

/** A quantity of a gauge: where it is stored, and what turns the file's unit into ours. */
export interface Series {
  column: 'levelCm' | 'waterTempC';
  factor: number;
}

/** Names and units as the German waterway administrations write them. Other series give none. */
export function seriesOf(name: string, unit: string): Series | undefined {
  if (/^(WT|TW|Wassertemp.*)$/i.test(name) && /^(.{0,2}C|grad.*)$/i.test(unit)) {
    return { column: 'waterTempC', factor: 1 };
  }
  const factor = /^cm\b/i.test(unit) ? 1 : /^m([\s+.ü]|$)/i.test(unit) ? 100 : undefined;
  return /^(W|Wasserstand.*)$/i.test(name) && factor ? { column: 'levelCm', factor } : undefined;
}

export function seriesRange({ column, factor }: Series): Range {
  return column === 'levelCm'
    ? { min: levelRange.min / factor, max: levelRange.max / factor }
    : temperatureRange;
}

export function seriesReading(series: Series, gaugeId: string, measuredAt: Date, value: number): Reading {
  const stored = Math.round(value * series.factor * 1000) / 1000;
  return { gaugeId, measuredAt, levelCm: null, waterTempC: null, [series.column]: stored };
}

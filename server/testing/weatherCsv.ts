export interface TestForecast {
  from: string;
  lat?: number;
  lng?: number;
  hours?: number;
  issuedAt?: string;
  /** Other values for an hour, or null to leave its row out. */
  row?: (hour: number) => Record<string, number | string> | null;
}

/** A plain weather CSV for one place, by default that of `createWater`. */
export function weatherCsv({
  from,
  lat = 52.5,
  lng = 13.4,
  hours = 60,
  issuedAt = '',
  row = () => ({}),
}: TestForecast) {
  const usual = { tempC: 14, precipMm: 0.4, windMs: 5, windDeg: 225, cloudPct: 75, pressureHpa: 1012 };
  const rows = Array.from({ length: hours }, (_, hour) => {
    const values = row(hour);
    const time = new Date(Date.parse(from) + hour * 3_600_000).toISOString();
    return values ? `${[lat, lng, time, ...Object.values({ ...usual, ...values }), issuedAt].join()}\n` : '';
  });
  return `lat,lng,time,${Object.keys(usual).join()},issuedAt\n${rows.join('')}`;
}

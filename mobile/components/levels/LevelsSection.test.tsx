import { hourMs } from '@petri/contract/berlinTime';
import { getWaterLevels } from '@petri/contract/levels';
import { screen } from '@testing-library/react-native';
import { usePreferences } from '@/store/preferences';
import { answer, renderPart, signInAs } from '@/testing/render';
import { levelLine } from './levelSeries';
import { LevelsSection } from './LevelsSection';

const water = { id: '00000000-0000-4000-8000-000000000001', gaugeId: '2750010' };
const everyMonth = Array.from({ length: 12 }, (_, at) => ({
  gaugeId: water.gaugeId,
  month: at + 1,
  meanLevelCm: 300,
  firstYear: 2016,
  lastYear: 2018,
}));

function reading(hoursAgo: number, waterTempC: number | null = null) {
  const measuredAt = new Date(Date.now() - hoursAgo * hourMs).toISOString();
  return { gaugeId: water.gaugeId, measuredAt, levelCm: 260, waterTempC };
}

async function showAsPro(current: ReturnType<typeof reading>, sample = false) {
  await signInAs({ isPro: true, proUntil: '2999-01-01T00:00:00.000Z' });
  answer(getWaterLevels, () => ({ current, readings: [current], monthlyMeans: everyMonth, sample }));
  renderPart(<LevelsSection water={water} />);
}

beforeEach(() => usePreferences.setState({ language: 'en' }));

test('tells a guest that a water without a gauge has no level data', () => {
  renderPart(<LevelsSection water={{ ...water, gaugeId: null }} />);
  expect(screen.getByText('No level data for this water')).toBeTruthy();
});

test('shows a fresh reading against its monthly mean, and marks a sample', async () => {
  await showAsPro(reading(1, 13.3), true);
  expect(await screen.findByText('Current level')).toBeTruthy();
  expect(screen.getByText(/^40 cm below the \w+ mean$/)).toBeTruthy();
  expect(screen.getByText('Water temperature 13.3 °C')).toBeTruthy();
  expect(screen.getAllByText('2016–2018')).toHaveLength(12);
  expect(screen.getByText(/Sample data/)).toBeTruthy();
});

test('does not call an old reading current, or show a temperature that the gauge lacks', async () => {
  await showAsPro(reading(25));
  expect(await screen.findByText('Last reported level')).toBeTruthy();
  expect(screen.queryByText(/temperature|Sample data/)).toBeNull();
});

test('draws no line across days without readings', () => {
  expect(levelLine([reading(100), reading(99), reading(1)]).map(({ y }) => y)).toEqual([260, 260, null, 260]);
});

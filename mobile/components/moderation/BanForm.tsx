import { dayMs } from '@petri/contract/berlinTime';
import { banAngler } from '@petri/contract/moderation';
import { useState, type ReactElement } from 'react';
import { Segments } from '@/components/ui/Segments';
import { useModerationText } from '@/locales/moderation';
import { api } from '@/services/api';
import { ReasonForm } from './ReasonForm';

const durations = [1, 7, 30, 365];

export function BanForm({ anglerId, onDone }: { anglerId: string; onDone: () => void }): ReactElement {
  const t = useModerationText();
  const [days, setDays] = useState('7');
  const options = durations.map((count) => ({ value: String(count), label: t('days', { count }) }));

  async function ban(reason: string): Promise<void> {
    const until = new Date(Date.now() + Number(days) * dayMs).toISOString();
    await api(banAngler, { params: { id: anglerId }, body: { until, reason } });
    onDone();
  }

  return (
    <>
      <Segments choiceLabel={t('duration')} options={options} value={days} onChange={setDays} />
      <ReasonForm label={t('reasonShown')} submitLabel={t('ban')} onSubmit={ban} />
    </>
  );
}

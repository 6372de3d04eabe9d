import { dayMs } from '@petri/contract/berlinTime';
import { banAngler } from '@petri/contract/moderation';
import { useState, type ReactElement } from 'react';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/format';
import { useModerationText } from '@/locales/moderation';
import { api } from '@/services/api';
import { ReasonForm } from './ReasonForm';

const usualDays = [1, 7, 30, 365];

export function BanForm({ anglerId, onDone }: { anglerId: string; onDone: () => void }): ReactElement {
  const t = useModerationText();
  const format = useFormat();
  const [openedAt] = useState(Date.now);
  const [days, setDays] = useState('7');
  const until = /^[1-9]\d{0,3}$/.test(days) ? new Date(openedAt + Number(days) * dayMs) : undefined;
  const options = usualDays.map((count) => ({ value: String(count), label: String(count) }));

  async function ban(reason: string): Promise<void> {
    if (!until) return;
    await api(banAngler, { params: { id: anglerId }, body: { until: until.toISOString(), reason } });
    onDone();
  }

  return (
    <>
      <TextField
        label={t('days')}
        value={days}
        onChangeText={setDays}
        inputMode="numeric"
        hint={until && t('bannedUntil', { until: format.dateTime(until) })}
        error={until ? undefined : t('daysRange')}
      />
      <Segments choiceLabel={t('usualDays')} options={options} value={days} onChange={setDays} />
      <ReasonForm label={t('reasonShown')} submitLabel={t('ban')} onSubmit={ban} />
    </>
  );
}

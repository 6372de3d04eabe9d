import { mdiCrosshairsGps, mdiMagnify } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useViewedWaters } from '@/hooks/viewedWaters';
import { askForPosition, useKnownPosition, useWaterSearch } from '@/hooks/waterSearch';
import { useWaterText } from '@/locales/waters';
import { matchWaters } from '@/services/matchWaters';
import { showToast } from '@/store/overlays';
import { WaterRow } from './WaterRow';

export function SearchSegment(): ReactElement {
  const t = useWaterText();
  const [typed, setTyped] = useState('');
  const position = useKnownPosition();
  const viewed = useViewedWaters();
  const { found, searching, unreachable } = useWaterSearch(typed, position);
  const hasText = typed.trim() !== '';
  const showsViewed = unreachable || (!hasText && viewed.length > 0);
  const waters = showsViewed ? matchWaters(viewed, typed) : (found ?? []);

  async function locate(): Promise<void> {
    if (!(await askForPosition())) showToast(t('noLocation'), 'info');
  }

  return (
    <>
      <SearchField label={t('searchLabel')} value={typed} onChangeText={setTyped} maxLength={100} />
      {unreachable && <Notice accent="amber" message={t('viewedOnly')} />}
      {!hasText && waters.length > 0 && (
        <Text role="heading" variant="label" color="muted">
          {t(showsViewed ? 'viewed' : 'nearby')}
        </Text>
      )}
      {waters.map((water) => (
        <WaterRow key={water.id} water={water} from={position} />
      ))}
      {waters.length === 0 &&
        (searching ? (
          <Spinner />
        ) : (
          <EmptyState
            icon={mdiMagnify}
            title={t(hasText ? 'noMatch' : 'find')}
            message={t(hasText ? 'noMatchHint' : 'searchHint')}
          />
        ))}
      {!position && waters.length > 0 && (
        <Button
          variant="secondary"
          icon={mdiCrosshairsGps}
          label={t('useLocation')}
          onPress={() => void locate()}
        />
      )}
      <Text variant="caption" color="muted" centered>
        {t('townCredit')}
      </Text>
    </>
  );
}

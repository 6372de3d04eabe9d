import { mdiCrosshairsGps, mdiMagnify } from '@mdi/js';
import type { Position } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useViewedWaters } from '@/hooks/viewedWaters';
import { useWaterPreviews } from '@/hooks/waters';
import { askForPosition, useKnownPosition, useWaterSearch } from '@/hooks/waterSearch';
import { useCommonText } from '@/locales/common';
import { useWaterText } from '@/locales/waters';
import { matchWaters } from '@/services/matchWaters';
import { showToast } from '@/store/overlays';
import { WaterRow } from './WaterRow';

/** So many of the last viewed stand above the waters nearby. */
const viewedBeforeNearby = 3;

interface GroupProps {
  title: string | undefined;
  waters: Water[];
  from: Position | null;
  /** Their pictures and species are wanted offline. */
  persist?: boolean;
}

function Group({ title, waters, from, persist = false }: GroupProps): ReactElement {
  const previewOf = useWaterPreviews(waters, { persist });
  return (
    <>
      {title && waters.length > 0 ? (
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
      ) : null}
      {waters.map((water) => (
        <WaterRow key={water.id} water={water} preview={previewOf(water.id)} from={from} />
      ))}
    </>
  );
}

export function SearchSegment(): ReactElement {
  const t = useWaterText();
  const common = useCommonText();
  const [typed, setTyped] = useState('');
  const position = useKnownPosition();
  const lastViewed = useViewedWaters();
  const { found = [], searching, unreachable, retry } = useWaterSearch(typed, position);
  const locate = useMutation({
    mutationFn: askForPosition,
    onSuccess: (known) => known || showToast(t('noLocation'), 'info'),
  });
  const hasText = typed.trim() !== '';
  const offered = hasText ? [] : lastViewed.slice(0, found.length > 0 ? viewedBeforeNearby : undefined);
  const viewed = unreachable ? matchWaters(lastViewed, typed) : offered;
  const isEmpty = viewed.length + found.length === 0;

  return (
    <>
      <SearchField label={t('searchLabel')} value={typed} onChangeText={setTyped} maxLength={100} />
      {unreachable && (
        <Notice
          accent="amber"
          message={t('viewedOnly')}
          action={retry && { label: common('retry'), onPress: retry }}
        />
      )}
      {!position && !unreachable && !(hasText && isEmpty) && (
        <Button
          compact
          variant="secondary"
          icon={mdiCrosshairsGps}
          label={t(hasText ? 'useLocation' : 'showNearby')}
          loading={locate.isPending}
          onPress={() => locate.mutate()}
        />
      )}
      <Group title={hasText ? undefined : t('viewed')} waters={viewed} from={position} persist />
      <Group title={hasText ? undefined : t('nearby')} waters={found} from={position} />
      {isEmpty &&
        (searching ? (
          <Spinner />
        ) : (
          <EmptyState
            icon={mdiMagnify}
            title={t(hasText ? 'noMatch' : 'find')}
            message={t(unreachable ? 'allLater' : hasText ? 'noMatchHint' : 'searchHint')}
          />
        ))}
      <Text variant="caption" color="muted" centered>
        {t('townCredit')}
      </Text>
    </>
  );
}

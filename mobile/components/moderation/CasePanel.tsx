import { mdiFlagOutline } from '@mdi/js';
import { hideContent, liftBan, restoreContent, type ModerationCase } from '@petri/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useCommonText } from '@/locales/common';
import { useModerationText } from '@/locales/moderation';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { BanForm } from './BanForm';
import { Evidence } from './Evidence';
import { ReasonForm } from './ReasonForm';

export function CasePanel({ item }: { item: ModerationCase }): ReactElement {
  const t = useModerationText();
  const common = useCommonText();
  const format = useFormat();
  const [asking, setAsking] = useState<'hide' | 'ban'>();
  const { targetType, targetId, content } = item;
  const author = content?.author;
  const hidden = content?.status === 'hidden';
  const bannedUntil =
    author?.bannedUntil && new Date(author.bannedUntil) > new Date() ? author.bannedUntil : null;
  const isProfile = targetType === 'profile';
  const hideLabel = t(isProfile ? 'resetProfile' : 'hide');

  function decided(): void {
    setAsking(undefined);
    void queryClient.invalidateQueries();
  }
  const restore = useMutation({
    mutationFn: () => api(restoreContent, { body: { targetType, targetId } }),
    onSuccess: decided,
  });
  const unban = useMutation({
    mutationFn: (id: string) => api(liftBan, { params: { id } }),
    onSuccess: decided,
  });
  const hide = (reason: string): Promise<void> =>
    api(hideContent, { body: { targetType, targetId, reason } }).then(decided);

  return (
    <Panel
      label={t(targetType)}
      right={<Tag accent="amber" label={t('reports', { count: item.reportCount })} />}
    >
      {content && (
        <Row wrap>
          <Text variant="strong">{author?.displayName ?? common('deletedUser')}</Text>
          {hidden && <Tag accent="red" label={t('hidden')} />}
          {bannedUntil && <Tag accent="red" label={t('bannedUntil', { until: format.date(bannedUntil) })} />}
        </Row>
      )}
      <Text>{content ? content.text : t('gone')}</Text>
      {content?.photoKeys.map((key) => (
        <Evidence key={key} photoKey={key} />
      ))}
      <Notice accent="amber" icon={mdiFlagOutline} message={item.reasons.join('\n')} />
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={t(hidden ? 'restore' : 'dismiss')}
          loading={restore.isPending}
          onPress={restore.mutate}
        />
        {content && <Button compact variant="danger" label={hideLabel} onPress={() => setAsking('hide')} />}
        {author && (
          <Button
            compact
            variant="danger"
            label={t(bannedUntil ? 'liftBan' : 'ban')}
            onPress={() => (bannedUntil ? unban.mutate(author.id) : setAsking('ban'))}
          />
        )}
        {content?.threadId && (
          <Button
            compact
            variant="ghost"
            label={t('openThread')}
            onPress={() => router.push(`/forum/thread/${content.threadId}`)}
          />
        )}
      </Row>
      <Sheet
        open={asking !== undefined}
        onClose={() => setAsking(undefined)}
        title={asking === 'ban' ? t('ban') : hideLabel}
      >
        {asking === 'ban' && author ? (
          <BanForm anglerId={author.id} onDone={decided} />
        ) : (
          <ReasonForm
            label={t(isProfile ? 'reason' : 'reasonShown')}
            submitLabel={hideLabel}
            onSubmit={hide}
          />
        )}
      </Sheet>
    </Panel>
  );
}

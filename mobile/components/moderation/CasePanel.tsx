import { mdiEyeOffOutline, mdiFlagOutline } from '@mdi/js';
import type { ModerationCase } from '@petri/contract/moderation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useCommonText } from '@/locales/common';
import { useModerationText } from '@/locales/moderation';
import { CaseActions } from './CaseActions';
import { Evidence } from './Evidence';

export function CasePanel({ item, isOpen }: { item: ModerationCase; isOpen: boolean }): ReactElement {
  const t = useModerationText();
  const common = useCommonText();
  const format = useFormat();
  const { content } = item;
  const hidden = content?.status === 'hidden';
  // Only its author can open a thread whose first post is hidden.
  const isHiddenThread = hidden && content.threadId === item.targetId;
  const banEnd = content?.author?.bannedUntil;
  const bannedUntil = banEnd && new Date(banEnd) > new Date() ? banEnd : null;

  return (
    <View
      role="group"
      aria-label={`${t(item.targetType)}, ${content?.author?.displayName ?? common('deletedUser')}`}
    >
      <Panel
        label={t(item.targetType)}
        right={<Tag accent="amber" label={t('reports', { count: item.reportCount })} />}
      >
        {content ? (
          <>
            <Row>
              <AnglerLink
                angler={content.author}
                caption={t('reportedAt', { when: format.ago(item.createdAt) })}
              />
            </Row>
            {(hidden || bannedUntil) && (
              <Row wrap>
                {hidden && <Tag accent="red" label={t('hidden')} />}
                {bannedUntil && (
                  <Tag accent="red" label={t('bannedUntil', { until: format.date(bannedUntil) })} />
                )}
              </Row>
            )}
            {content.text && item.targetType !== 'profile' ? <Text selectable>{content.text}</Text> : null}
            {content.photoKeys.map((key) => (
              <Evidence key={key} photoKey={key} />
            ))}
            {content.threadId && !isHiddenThread && (
              <Button
                compact
                variant="ghost"
                label={t('openThread')}
                onPress={() => router.push(`/forum/thread/${content.threadId}`)}
              />
            )}
          </>
        ) : (
          <Text color="muted">{t('gone')}</Text>
        )}
        <Notice accent="amber" icon={mdiFlagOutline} message={[...new Set(item.reasons)].join('\n\n')} />
        {!isOpen && content?.hiddenReason ? (
          <Notice icon={mdiEyeOffOutline} message={t('decision', { reason: content.hiddenReason })} />
        ) : null}
        <CaseActions item={item} isOpen={isOpen} isBanned={bannedUntil !== null} />
      </Panel>
    </View>
  );
}

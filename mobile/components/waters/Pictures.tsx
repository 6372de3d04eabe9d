import { mdiDeleteOutline, mdiImagePlus } from '@mdi/js';
import type { WaterPhoto } from '@petri/contract/waterPage';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Photo } from '@/components/ui/Photo';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useRequireAccount } from '@/hooks/account';
import { useFormat } from '@/hooks/format';
import { itemsOf } from '@/hooks/paging';
import { useAddPicture, useDeletePicture, usePictures } from '@/hooks/waterPage';
import { useWaterText } from '@/locales/waters';
import { errorText } from '@/services/errorText';
import { photoProblemText } from '@/services/photos/singlePhoto';
import { useAccountId } from '@/store/session';
import { confirmDeletion } from './confirmDeletion';
import { HiddenNote } from './HiddenNote';

function LargePicture({ picture, label }: { picture: WaterPhoto; label: string }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const isOwn = useAccountId() === picture.uploaderId;
  const { mutate, isPending } = useDeletePicture(picture.id);
  return (
    <>
      <Photo photoKey={picture.key} size="card" label={label} style={styles.large} />
      <HiddenNote item={picture} />
      <Row style={styles.caption}>
        <Text variant="small" color="muted">
          {format.date(picture.createdAt)}
        </Text>
        {isOwn ? (
          <IconButton
            icon={mdiDeleteOutline}
            label={t('deletePicture')}
            color="muted"
            disabled={isPending}
            onPress={() => void confirmDeletion(t('deletePicture'), mutate)}
          />
        ) : (
          <ReportButton targetType="waterPhoto" targetId={picture.id} />
        )}
      </Row>
    </>
  );
}

export function Pictures({ waterId }: { waterId: string }): ReactElement {
  const t = useWaterText();
  const withAccount = useRequireAccount();
  const query = usePictures(waterId);
  const add = useAddPicture(waterId);
  const [chosenId, setChosenId] = useState<string>();
  const pictures = itemsOf(query.data);
  const shown = pictures.find(({ id }) => id === chosenId) ?? pictures[0];
  const labelOf = (picture: WaterPhoto): string => t('picture', { number: pictures.indexOf(picture) + 1 });
  const addOne = (): void =>
    add.mutate(undefined, { onSuccess: (added) => setChosenId(added?.id ?? chosenId) });
  return (
    <Panel label={t('pictures')}>
      <QueryView query={query}>
        {() =>
          shown ? (
            <LargePicture picture={shown} label={labelOf(shown)} />
          ) : (
            <Text color="muted">{t('noPictures')}</Text>
          )
        }
      </QueryView>
      {pictures.length > 1 && (
        <ScrollView horizontal contentContainerStyle={styles.strip}>
          {pictures.map((picture) => (
            <Touchable
              key={picture.id}
              aria-label={labelOf(picture)}
              onPress={() => setChosenId(picture.id)}
              style={[styles.frame, picture === shown && styles.chosen]}
            >
              <Photo photoKey={picture.key} size="thumb" style={styles.thumb} />
            </Touchable>
          ))}
          {query.hasNextPage && (
            <Button
              compact
              variant="secondary"
              label={t('morePictures')}
              loading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </ScrollView>
      )}
      <Notice accent="red" message={add.error && (photoProblemText(add.error) ?? errorText(add.error))} />
      <Button
        variant="secondary"
        icon={mdiImagePlus}
        label={t('addPicture')}
        loading={add.isPending}
        onPress={() => withAccount(addOne)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  large: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.panel },
  caption: { justifyContent: 'space-between' },
  strip: { gap: space.xs, alignItems: 'center' },
  frame: { borderWidth: 2, borderColor: colors.panel, borderRadius: radius.panel, overflow: 'hidden' },
  chosen: { borderColor: colors.primary },
  thumb: { width: 60, height: 60 },
});

import { mdiDeleteOutline, mdiImagePlus } from '@mdi/js';
import type { WaterPhoto } from '@petri/contract/waterPage';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ReportButton } from '@/components/moderation/ReportButton';
import { PhotoSheet } from '@/components/social/PhotoSheet';
import { SectionState } from '@/components/social/SectionState';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, radius, space } from '@/constants/theme';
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

function PictureAction({ picture }: { picture: WaterPhoto }): ReactElement {
  const t = useWaterText();
  const { mutate, isPending } = useDeletePicture(picture.id);
  if (useAccountId() !== picture.uploaderId)
    return <ReportButton targetType="waterPhoto" targetId={picture.id} />;
  return (
    <IconButton
      icon={mdiDeleteOutline}
      label={t('deletePicture')}
      color="muted"
      disabled={isPending}
      onPress={() => void confirmDeletion(t('deletePicture'), mutate)}
    />
  );
}

export function Pictures({ waterId }: { waterId: string }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const withAccount = useRequireAccount();
  const query = usePictures(waterId);
  const add = useAddPicture(waterId);
  const [chosenId, setChosenId] = useState<string>();
  const [enlarged, setEnlarged] = useState<string>();
  const pictures = itemsOf(query.data);
  const shown = pictures.find(({ id }) => id === chosenId) ?? pictures[0];
  const labelOf = (picture: WaterPhoto): string => t('picture', { number: pictures.indexOf(picture) + 1 });
  const adding = {
    icon: mdiImagePlus,
    label: t('addPicture'),
    loading: add.isPending,
    onPress: () =>
      withAccount(() => add.mutate(undefined, { onSuccess: (added) => setChosenId(added?.id ?? chosenId) })),
  };
  const problem = (
    <Notice accent="red" message={add.error && (photoProblemText(add.error) ?? errorText(add.error))} />
  );

  if (!shown) {
    return (
      <>
        <View style={styles.blank}>
          <SectionState query={query} empty={t('noPictures')} />
          {query.data && <Button compact variant="secondary" {...adding} />}
        </View>
        {problem}
      </>
    );
  }
  return (
    <>
      <View style={styles.gallery}>
        <Touchable aria-label={t('enlarge')} onPress={() => setEnlarged(shown.key)}>
          <Photo photoKey={shown.key} size="card" label={labelOf(shown)} style={styles.large} />
        </Touchable>
        {pictures.length > 1 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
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
        <Row gap="xs">
          <Button compact variant="ghost" {...adding} />
          <Text variant="caption" color="muted" style={styles.date}>
            {format.date(shown.createdAt)}
          </Text>
          <PictureAction picture={shown} />
        </Row>
      </View>
      <HiddenNote item={shown} />
      {problem}
      <PhotoSheet photoKey={enlarged} title={labelOf(shown)} onClose={() => setEnlarged(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  blank: { ...panelSurface, minHeight: 132, justifyContent: 'center', gap: space.between, padding: space.md },
  gallery: { ...panelSurface, overflow: 'hidden' },
  large: { width: '100%', aspectRatio: 16 / 10 },
  date: { flex: 1, textAlign: 'right' },
  strip: { gap: space.xs, alignItems: 'center', paddingHorizontal: space.sm, paddingTop: space.sm },
  frame: { borderWidth: 2, borderColor: colors.panel, borderRadius: radius.panel, overflow: 'hidden' },
  chosen: { borderColor: colors.primary },
  thumb: { width: 48, height: 48 },
});

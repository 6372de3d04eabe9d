import { catchLimits } from '@petri/contract/catches';
import {
  mdiArrowLeft,
  mdiArrowRight,
  mdiCameraOutline,
  mdiCameraPlusOutline,
  mdiImageOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { memo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useFormPhotos } from '@/hooks/formPhotos';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import type { FormSession } from '@/services/drafts/formSession';
import type { Capture } from '@/services/photos/capture';
import { CatchPhoto } from '../CatchPhoto';
import type { FieldProps } from './fieldProps';

interface Props extends FieldProps<'photos'> {
  session: FormSession;
  error: string | undefined;
  /** Gets the time and position of each gallery photo. */
  onCapture: (found: Capture) => void;
}

const { max } = catchLimits.photos;
const sources = [
  ['camera', mdiCameraOutline],
  ['gallery', mdiImageOutline],
] as const;
const slotHeight = 60;

/** Five slots in a row. The buttons below move or remove the marked photo. */
function PhotoStrip({
  photos,
  preparing,
  change,
}: FieldProps<'photos'> & { preparing: number }): ReactElement {
  const t = useFormText();
  const catchText = useCatchText();
  const [marked, setMarked] = useState(0);
  const at = Math.min(marked, photos.length - 1);
  const others = photos.filter((_, index) => index !== at);
  function moveTo(next: number): void {
    change({ photos: [...others.slice(0, next), ...photos.slice(at, at + 1), ...others.slice(next)] });
    setMarked(next);
  }
  return (
    <View style={styles.stage}>
      <Row gap="xs">
        {Array.from({ length: max }, (_, index) => {
          const photo = photos[index];
          return photo ? (
            <Touchable
              key={photo.file ?? photo.key}
              aria-label={catchText('photoOf', { number: index + 1, total: photos.length })}
              aria-pressed={index === at}
              onPress={() => setMarked(index)}
              style={[styles.slot, index === at && styles.marked]}
            >
              <CatchPhoto photo={photo} size="thumb" style={StyleSheet.absoluteFill} />
            </Touchable>
          ) : (
            <View key={index} style={styles.slot}>
              {index < photos.length + preparing && (
                <ActivityIndicator aria-label={t('preparing')} color={colors.primary} />
              )}
            </View>
          );
        })}
      </Row>
      {photos.length > 0 && (
        <Row gap="xs">
          <Text variant="small" color="muted" style={styles.fill}>
            {at === 0 ? t('cover') : catchText('photoOf', { number: at + 1, total: photos.length })}
          </Text>
          {photos.length > 1 && (
            <>
              <IconButton
                icon={mdiArrowLeft}
                label={t('moveEarlier')}
                disabled={at === 0}
                onPress={() => moveTo(at - 1)}
              />
              <IconButton
                icon={mdiArrowRight}
                label={t('moveLater')}
                disabled={at === photos.length - 1}
                onPress={() => moveTo(at + 1)}
              />
            </>
          )}
          <IconButton
            icon={mdiTrashCanOutline}
            label={t('removePhoto')}
            color="red"
            onPress={() => change({ photos: others })}
          />
        </Row>
      )}
    </View>
  );
}

export const PhotoField = memo(function PhotoField({
  session,
  photos,
  error,
  change,
  onCapture,
}: Props): ReactElement {
  const t = useFormText();
  const picker = useFormPhotos(session, onCapture);
  const count = photos.length + picker.preparing;
  return (
    <>
      <View style={[styles.box, Boolean(error) && styles.refused]}>
        {count > 0 ? (
          <PhotoStrip photos={photos} preparing={picker.preparing} change={change} />
        ) : (
          <View style={[styles.stage, styles.prompt]}>
            <Icon path={mdiCameraPlusOutline} size={40} color="primary" />
            <Text variant="strong">{t('addPhotos')}</Text>
          </View>
        )}
        <Row>
          {sources.map(([source, icon]) => (
            <Button
              key={source}
              compact
              variant="secondary"
              icon={icon}
              label={t(source)}
              disabled={count >= max}
              onPress={() => void picker.add(source)}
              style={styles.fill}
            />
          ))}
        </Row>
      </View>
      <FieldError message={error} />
      {picker.problems.map((problem) => (
        <Notice key={problem} accent="red" message={problem} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  box: {
    padding: space.between,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.field,
    backgroundColor: colors.panel,
  },
  refused: { borderColor: colors.red },
  // The same height with and without photos, so that the first one moves no field from under a thumb.
  stage: { minHeight: slotHeight + sizes.touch },
  prompt: { alignItems: 'center', justifyContent: 'center', gap: space.xs, paddingBottom: space.between },
  slot: {
    flex: 1,
    height: slotHeight,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.panel,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  marked: { borderColor: colors.primary },
  fill: { flex: 1 },
});

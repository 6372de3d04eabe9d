import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { useCatchText } from '@/locales/catches';
import type { DraftPhoto } from '@/services/drafts/draftFormat';
import { CatchPhoto } from './CatchPhoto';

/** Whole photos, never cropped: the fish's length is the point. */
export function PhotoPager({ photos }: { photos: DraftPhoto[] }): ReactElement {
  const t = useCatchText();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [scrolledTo, setScrolledTo] = useState(0);
  const total = photos.length;
  const page = Math.min(scrolledTo, total - 1);
  const turnTo = (next: number): void => pager.current?.scrollTo({ x: next * width });
  return (
    <View>
      <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={total > 1 ? 0 : undefined}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={(event) =>
            setScrolledTo(Math.max(0, Math.round(event.nativeEvent.contentOffset.x / (width || 1))))
          }
        >
          {photos.map((photo, index) => (
            // Keyed by place: a browser's snapping would follow a photo that an edit moves.
            <View key={index} style={{ width, height: width / shape }}>
              {/* Only neighbours load, to spare a weak signal. */}
              {Math.abs(index - page) <= 1 && (
                <CatchPhoto
                  photo={photo}
                  size="full"
                  contentFit="contain"
                  label={t('photoOf', { number: index + 1, total })}
                  style={styles.photo}
                />
              )}
            </View>
          ))}
        </ScrollView>
      </View>
      {total > 1 && (
        <Row style={styles.controls}>
          <IconButton
            icon={mdiChevronLeft}
            label={t('previousPhoto')}
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
          <Text variant="badge" color="muted">{`${page + 1} / ${total}`}</Text>
          <IconButton
            icon={mdiChevronRight}
            label={t('nextPhoto')}
            disabled={page === total - 1}
            onPress={() => turnTo(page + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const shape = 4 / 3;
const styles = StyleSheet.create({
  frame: {
    aspectRatio: shape,
    borderRadius: radius.panel,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
  controls: { justifyContent: 'center' },
});

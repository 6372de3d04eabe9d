import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoSheet } from '@/components/social/PhotoSheet';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, radius, space, tint } from '@/constants/theme';
import { useChatText } from '@/locales/chat';

interface Props {
  text?: string | null;
  photoKey?: string | null;
  isOwn?: boolean;
  mentionsMe?: boolean;
  heading?: string;
  /** Follows the text: on its line where there is room. */
  note: string;
  children: ReactNode;
}

export function Bubble({ text, photoKey, isOwn, mentionsMe, heading, note, children }: Props): ReactElement {
  const t = useChatText();
  const [enlarged, setEnlarged] = useState<string>();
  return (
    <View style={[styles.bubble, isOwn && styles.own, mentionsMe && styles.mention]}>
      {heading ? (
        <Text variant="smallStrong" color="primary" numberOfLines={1}>
          {heading}
        </Text>
      ) : null}
      {photoKey ? (
        <Touchable role="button" aria-label={t('enlarge')} onPress={() => setEnlarged(photoKey)}>
          <Photo photoKey={photoKey} size="card" label={t('photo')} style={styles.photo} />
        </Touchable>
      ) : null}
      <View style={styles.words}>
        {text ? (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        ) : null}
        {!text && !photoKey && <Text color="muted">{t('photoGone')}</Text>}
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      </View>
      {children}
      <PhotoSheet photoKey={enlarged} title={t('photo')} onClose={() => setEnlarged(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...panelSurface,
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.between,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  own: { alignSelf: 'flex-end', maxWidth: '85%', backgroundColor: tint('primary') },
  mention: { borderColor: colors.amber },
  photo: { width: 200, height: 150, maxWidth: '100%', borderRadius: radius.panel },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  text: { flexShrink: 1, maxWidth: '100%' },
  note: { marginLeft: 'auto' },
});

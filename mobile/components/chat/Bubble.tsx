import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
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
  children: ReactNode;
}

export function Bubble({ text, photoKey, isOwn, mentionsMe, heading, children }: Props): ReactElement {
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
      {text ? <Text selectable>{text}</Text> : null}
      {!text && !photoKey && <Text color="muted">{t('photoGone')}</Text>}
      {children}
      {enlarged ? (
        <Sheet open title={t('photo')} onClose={() => setEnlarged(undefined)}>
          <Photo
            photoKey={enlarged}
            size="full"
            label={t('photo')}
            contentFit="contain"
            style={styles.large}
          />
        </Sheet>
      ) : null}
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
  photo: { width: 190, height: 142, borderRadius: radius.panel },
  large: { width: '100%', aspectRatio: 1 },
});

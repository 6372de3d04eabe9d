import { mdiImageOffOutline } from '@mdi/js';
import type { PhotoSize } from '@petri/contract/media';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/services/connectivity';
import { usePhotoSource } from '@/services/photoSource';
import { Icon } from './Icon';

interface Props {
  photoKey: string;
  /** Lists take `thumb` or `card`, never `full`. */
  size: PhotoSize;
  /** Without one the photo counts as decoration. */
  label?: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

const smaller = { full: 'card', card: 'thumb', thumb: null } as const;

/** A photo from the server, readable offline once seen. If a size is out of reach, a smaller one stands in. */
export function Photo({ style, label, ...picture }: Props): ReactElement {
  return (
    <View
      style={[styles.frame, style]}
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : {})}
    >
      <Picture {...picture} />
    </View>
  );
}

function Picture({ photoKey, size, contentFit = 'cover' }: Props): ReactElement | null {
  const source = usePhotoSource(photoKey, size);
  // A recycled row or a returning connection makes a new attempt.
  const attempt = `${photoKey}:${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  if (source === 'unavailable' || failedAttempt === attempt) {
    const next = smaller[size];
    return next ? (
      <Picture photoKey={photoKey} size={next} contentFit={contentFit} />
    ) : (
      <Icon path={mdiImageOffOutline} />
    );
  }
  return (
    source && (
      <Image
        source={source}
        alt=""
        accessibilityLabel=""
        recyclingKey={photoKey}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        onError={() => setFailedAttempt(attempt)}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
});

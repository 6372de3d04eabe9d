import { mdiAccountOutline } from '@mdi/js';
import type { Author } from '@petri/contract/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint } from '@/constants/theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

interface Props {
  /** Null for a guest or a deleted user. */
  angler: Pick<Author, 'displayName' | 'avatarKey'> | null;
  size?: number;
}

function initials(name: string): string {
  return (name.match(/[\p{L}\p{N}]+/gu) ?? [name])
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export function Avatar({ angler, size = 40 }: Props): ReactElement {
  const shape = { width: size, height: size, borderRadius: radius.round };
  if (angler?.avatarKey) return <Photo photoKey={angler.avatarKey} size="thumb" style={shape} />;
  return (
    <View aria-hidden style={[styles.disc, shape]}>
      {angler ? (
        <Text variant={size >= 64 ? 'title' : 'badge'} color="primary" allowFontScaling={false}>
          {initials(angler.displayName)}
        </Text>
      ) : (
        <Icon path={mdiAccountOutline} size={size * 0.55} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: tint('primary') },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { useModerationText } from '@/locales/moderation';

/** A photo in full, since a crop could cut off what was reported. */
export function Evidence({ photoKey }: { photoKey: string }): ReactElement {
  const t = useModerationText();
  return (
    <Photo photoKey={photoKey} size="card" contentFit="contain" label={t('photo')} style={styles.photo} />
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });

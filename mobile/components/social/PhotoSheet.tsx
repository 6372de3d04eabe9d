import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';

interface Props {
  /** Closed without one. */
  photoKey: string | undefined;
  title: string;
  onClose: () => void;
}

/** A whole photo, as large as the screen allows. */
export function PhotoSheet({ photoKey, title, onClose }: Props): ReactElement | null {
  if (!photoKey) return null;
  return (
    <Sheet open tall title={title} onClose={onClose}>
      <Photo photoKey={photoKey} size="full" label={title} contentFit="contain" style={styles.photo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: colors.clear } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

const segments = 20;

/** The accent of a score, which is also the key of its verdict. */
export function scoreAccent(score: number): 'primary' | 'blue' | 'amber' | 'red' {
  if (score >= 80) return 'primary';
  if (score >= 60) return 'blue';
  return score >= 40 ? 'amber' : 'red';
}

export function ScoreMeter({ score }: { score: number }): ReactElement {
  const lit = Math.round((score / 100) * segments);
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: segments }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colors[index < lit ? scoreAccent(score) : 'raised'] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 12, borderRadius: 2 },
});

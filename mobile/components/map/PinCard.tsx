import type { PinnedWater } from '@petri/contract/map';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMapText } from '@/locales/map';

const openWater = ({ id }: PinnedWater): void => router.push(`/water/${id}`);

/** The water of a pin or, where several share its spot, a list of them. */
export function PinCard({
  waters,
  onClose,
}: {
  waters: PinnedWater[];
  onClose: () => void;
}): ReactElement | null {
  const t = useMapText();
  const [first] = waters;
  if (!first) return null;
  const describe = ({ type, region }: PinnedWater): string => [t(type), region].filter(Boolean).join(' · ');
  return (
    <Sheet open inline title={first.name} onClose={onClose}>
      {waters.length > 1 ? (
        waters.map((water) => (
          <ListRow
            key={water.id}
            title={water.name}
            subtitle={describe(water)}
            onPress={() => openWater(water)}
          />
        ))
      ) : (
        <>
          <View>
            <Text role="heading" aria-level={2} variant="title">
              {first.name}
            </Text>
            <Text color="muted">{describe(first)}</Text>
          </View>
          <Button label={t('open')} onPress={() => openWater(first)} />
        </>
      )}
    </Sheet>
  );
}

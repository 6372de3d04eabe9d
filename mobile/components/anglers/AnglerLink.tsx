import type { Author } from '@petri/contract/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useCommonText } from '@/locales/common';

/** Avatar and name, leading to the profile. It fills its row. Null is a deleted user. */
export function AnglerLink({ angler, caption }: { angler: Author | null; caption?: string }): ReactElement {
  const t = useCommonText();
  const content = (
    <>
      <Avatar angler={angler} size={36} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {angler?.displayName ?? t('deletedUser')}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
  if (!angler) return <View style={styles.link}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => router.push(`/angler/${angler.id}`)} style={styles.link}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.between },
  texts: { flex: 1 },
});

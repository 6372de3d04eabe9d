import {
  mdiBee,
  mdiFish,
  mdiForumOutline,
  mdiHook,
  mdiMapMarkerOutline,
  mdiSailBoat,
  mdiSchoolOutline,
  mdiCorn,
} from '@mdi/js';
import { forumCategories, type ForumCategory } from '@petri/contract/forum';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { space } from '@/constants/theme';
import { useForumText } from '@/locales/forum';

const icons: Record<ForumCategory, string> = {
  general: mdiForumOutline,
  predators: mdiFish,
  coarse: mdiCorn,
  fly: mdiBee,
  sea: mdiSailBoat,
  tackle: mdiHook,
  waters: mdiMapMarkerOutline,
  beginners: mdiSchoolOutline,
};

/** The categories. It scrolls and brings the side gutter. */
export function ForumSegment(): ReactElement {
  const t = useForumText();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Panel rows>
        {forumCategories.map((category) => (
          <ListRow
            key={category}
            icon={icons[category]}
            title={t(category)}
            subtitle={t(`${category}Hint`)}
            onPress={() => router.push(`/forum/${category}`)}
          />
        ))}
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});

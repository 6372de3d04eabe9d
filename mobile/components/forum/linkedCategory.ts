import { forumCategories, type ForumCategory } from '@petri/contract/forum';
import { useLocalSearchParams } from 'expo-router';

/** The category that the link names; an unknown one opens General. */
export function useLinkedCategory(): ForumCategory {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return forumCategories.find((known) => known === category) ?? 'general';
}

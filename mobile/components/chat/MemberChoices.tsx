import type { Author } from '@petri/contract/profile';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { panelSurface, space } from '@/constants/theme';

interface Props {
  members: Author[];
  onChoose: (member: Author) => void;
}

/** Whom a mention could mean. */
export function MemberChoices({ members, onChoose }: Props): ReactElement | null {
  if (members.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.row}
    >
      {members.map((member) => (
        <Touchable
          key={member.id}
          aria-label={`@${member.displayName}`}
          onPress={() => onChoose(member)}
          style={styles.member}
        >
          <Avatar angler={member} size={28} />
          <Text variant="smallStrong">{member.displayName}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  member: {
    ...panelSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
});

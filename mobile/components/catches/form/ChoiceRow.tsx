import { mdiChevronRight } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useFormText } from '@/locales/catchForm';

interface Props {
  icon: string;
  label: string;
  value: string | null | undefined;
  onOpen: () => void;
  /** The likeliest values, each a single tap. */
  shortcuts: { key: string; label: string; selected: boolean; onPress: () => void }[];
  error?: string;
  children: ReactNode;
}

/** A row that opens a picker, above its shortcuts. */
export function ChoiceRow({ icon, label, value, onOpen, shortcuts, error, children }: Props): ReactElement {
  const t = useFormText();
  return (
    <View>
      <Touchable onPress={onOpen}>
        <Row gap="between" style={styles.row}>
          <Icon path={icon} size={20} color="primary" />
          <Text variant="strong">{label}</Text>
          <Text color={value ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
            {value || t('choose')}
          </Text>
          <Icon path={mdiChevronRight} size={20} />
        </Row>
      </Touchable>
      {(shortcuts.length > 0 || error !== undefined) && (
        <View style={styles.below}>
          <ChipRow>
            {shortcuts.map(({ key, ...chip }) => (
              <Chip key={key} {...chip} />
            ))}
          </ChipRow>
          <FieldError message={error} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: space.md },
  // One line, so that choosing a long name moves nothing below it.
  value: { flex: 1, textAlign: 'right' },
  below: { paddingHorizontal: space.md, paddingBottom: space.sm },
});

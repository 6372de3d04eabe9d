import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { FieldError } from '@/components/ui/TextField';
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
      <ListRow icon={icon} title={label} value={value || t('choose')} onPress={onOpen} />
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

const styles = StyleSheet.create({ below: { paddingHorizontal: space.md, paddingBottom: space.sm } });

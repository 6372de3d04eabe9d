import { foldText } from '@petri/contract/folding';
import { termLabel, termsOf, toTerm, type VocabularyKind } from '@petri/contract/vocabulary';
import { mdiCheck, mdiFish, mdiHook, mdiPencilOutline, mdiTargetVariant } from '@mdi/js';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import { useLanguage } from '@/store/preferences';
import { ChoiceRow } from './ChoiceRow';
import type { FieldProps } from './fieldProps';

const icons = { species: mdiFish, bait: mdiHook, method: mdiTargetVariant };
const shortcutCount = 6;

interface Props extends FieldProps {
  kind: VocabularyKind;
  value: string | null;
  recent: string[];
  error?: string;
}

function recentFirst(kind: VocabularyKind, recent: string[]): string[] {
  return [...new Set([...recent, ...termsOf(kind).map((term) => term.key)])];
}

function matches(kind: VocabularyKind, value: string, typed: string): boolean {
  const term = termsOf(kind).find(({ key }) => key === value);
  const spellings = term ? [term.de, term.en, ...term.aliases] : [value];
  return spellings.some((spelling) => foldText(spelling).includes(foldText(typed)));
}

function TermList({
  kind,
  value,
  recent,
  onChange,
}: Props & { onChange: (value: string | null) => void }): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const exact = toTerm(kind, typed);
  const found = recentFirst(kind, recent)
    .filter((key) => matches(kind, key, typed))
    .sort((a, b) => Number(b === exact) - Number(a === exact));
  return (
    <>
      <SearchField label={t('searchTerm')} value={typed} onChangeText={setTyped} maxLength={60} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Panel rows>
          {kind !== 'species' && value && !typed && (
            <ListRow title={t('notStated')} right={false} onPress={() => onChange(null)} />
          )}
          {found.map((key) => (
            <ListRow
              key={key}
              title={termLabel(kind, key, language)}
              right={key === value && <Icon path={mdiCheck} color="primary" />}
              onPress={() => onChange(key)}
            />
          ))}
          {exact !== '' && !found.includes(exact) && (
            <ListRow
              icon={mdiPencilOutline}
              title={t('useOwn', { text: exact })}
              right={false}
              onPress={() => onChange(exact)}
            />
          )}
        </Panel>
      </ScrollView>
    </>
  );
}

/** Species, bait or method: from the vocabulary or in the angler's own words. */
export const TermField = memo(function TermField(props: Props): ReactElement {
  const t = useCatchText();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const { kind, value, recent, error, change } = props;
  const onChange = (chosen: string | null): void => change({ [kind]: chosen });
  // The species is required, so it has shortcuts even before the first catch.
  const likely = (kind === 'species' ? recentFirst(kind, recent) : recent).slice(0, shortcutCount);
  return (
    <ChoiceRow
      icon={icons[kind]}
      label={t(kind)}
      value={value && termLabel(kind, value, language)}
      error={error}
      onOpen={() => setOpen(true)}
      shortcuts={likely.map((key) => ({
        key,
        label: termLabel(kind, key, language),
        selected: key === value,
        onPress: () => onChange(key === value && kind !== 'species' ? null : key),
      }))}
    >
      <Sheet tall open={open} onClose={() => setOpen(false)} title={t(kind)}>
        <TermList
          {...props}
          onChange={(chosen) => {
            onChange(chosen);
            setOpen(false);
          }}
        />
      </Sheet>
    </ChoiceRow>
  );
});

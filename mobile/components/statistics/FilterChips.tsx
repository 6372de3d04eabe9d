import type { Figures, StatisticsFilter } from '@petri/contract/statistics';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiCheck, mdiChevronDown } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { useStatisticsText } from '@/locales/statistics';
import { useLanguage } from '@/store/preferences';

interface Option {
  label: string;
  sets: StatisticsFilter;
}

interface FilterProps {
  filter: StatisticsFilter;
  onChange: (filter: StatisticsFilter) => void;
}

interface ChoiceProps extends FilterProps {
  title: string;
  /** The option that lifts this filter: it sets each of its fields to undefined. */
  any: Option;
  options: Option[];
}

function Choice({ title, any, options, filter, onChange }: ChoiceProps): ReactElement {
  const [open, setOpen] = useState(false);
  const fields = Object.keys(any.sets) as (keyof StatisticsFilter)[];
  const all = [any, ...options];
  const chosen = all.find(({ sets }) => fields.every((field) => sets[field] === filter[field]));
  const label = chosen && chosen !== any ? chosen.label : title;
  return (
    <>
      <Chip label={label} icon={mdiChevronDown} selected={chosen !== any} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <Panel rows>
          {all.map((option, index) => (
            <ListRow
              key={index}
              title={option.label}
              right={option === chosen ? <Icon path={mdiCheck} color="primary" /> : <View />}
              onPress={() => {
                setOpen(false);
                onChange({ ...filter, ...any.sets, ...option.sets });
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}

/** Offers the years, species and waters of the `unfiltered` figures. */
export function FilterChips({ unfiltered, ...state }: FilterProps & { unfiltered: Figures }): ReactElement {
  const t = useStatisticsText();
  const language = useLanguage();
  return (
    <ChipRow>
      <Choice
        {...state}
        title={t('period')}
        any={{ label: t('allTime'), sets: { year: undefined, days: undefined } }}
        options={[
          ...[30, 365].map((days) => ({ label: t('lastDays', { count: days }), sets: { days } })),
          ...unfiltered.byYear.map(({ year }) => ({ label: String(year), sets: { year } })),
        ]}
      />
      <Choice
        {...state}
        title={t('species')}
        any={{ label: t('allSpecies'), sets: { species: undefined } }}
        options={unfiltered.bySpecies.map(({ key }) => ({
          label: termLabel('species', key, language),
          sets: { species: key },
        }))}
      />
      <Choice
        {...state}
        title={t('water')}
        any={{ label: t('allWaters'), sets: { waterId: undefined } }}
        options={unfiltered.bestWaters.map(({ waterId, name }) => ({ label: name, sets: { waterId } }))}
      />
    </ChipRow>
  );
}

import { mdiBugOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSettingsText } from '@/locales/settings';
import { crashReportsAvailable } from '@/services/crashReports';
import { usePreferences } from '@/store/preferences';

const languageOptions = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

/** The settings that belong to this device, which a guest has too. */
export function DevicePanels(): ReactElement {
  const t = useSettingsText();
  const { language, units, crashReports } = usePreferences();
  const unitOptions = (['metric', 'imperial'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <>
      <Panel>
        <Text variant="label" color="muted">
          {t('language')}
        </Text>
        <Segments
          choiceLabel={t('language')}
          options={languageOptions}
          value={language}
          onChange={(value) => usePreferences.setState({ language: value })}
        />
        <Text variant="label" color="muted">
          {t('units')}
        </Text>
        <Segments
          choiceLabel={t('units')}
          options={unitOptions}
          value={units}
          onChange={(value) => usePreferences.setState({ units: value })}
        />
      </Panel>
      {crashReportsAvailable && (
        <Panel rows>
          <Toggle
            icon={mdiBugOutline}
            label={t('crashReports')}
            hint={t('crashReportsHint')}
            value={crashReports}
            onChange={(value) => usePreferences.setState({ crashReports: value })}
          />
        </Panel>
      )}
    </>
  );
}

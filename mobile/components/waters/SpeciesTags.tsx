import { termLabel } from '@petri/contract/vocabulary';
import type { WaterPreview } from '@petri/contract/waters';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';
import { useLanguage } from '@/store/preferences';

export function SpeciesTags({ preview }: { preview: WaterPreview | undefined }): ReactNode {
  const language = useLanguage();
  return preview?.species.map((key) => <Tag key={key} label={termLabel('species', key, language)} />);
}

import { getLegalPage, type LegalPage } from '@petri/contract/legal';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useLegalText } from '@/locales/legal';
import { api } from '@/services/api';
import { useLanguage } from '@/store/preferences';

const headingMark = /^#+ /;

function Paragraph({ text }: { text: string }): ReactElement {
  return headingMark.test(text) ? (
    <Text selectable role="heading" aria-level={2} variant="heading">
      {text.replace(headingMark, '')}
    </Text>
  ) : (
    <Text selectable>{text}</Text>
  );
}

/** Blank lines part paragraphs, and a heading line is a paragraph of its own. */
const paragraphsOf = (text: string): string[] =>
  text
    .split(/\n\s*\n|^(#+ .*)$/m)
    .map((part: string | undefined) => part?.trim() ?? '')
    .filter(Boolean);

export function LegalText({ page }: { page: LegalPage }): ReactElement {
  const t = useLegalText();
  const language = useLanguage();
  const query = useQuery({
    queryKey: ['legal', page, language],
    queryFn: ({ signal }) => api(getLegalPage, { params: { page } }, { signal }),
  });
  return (
    <QueryView query={query}>
      {(found) => (
        <>
          <Notice message={found.language === language ? null : t('otherLanguage')} />
          {paragraphsOf(found.text).map((text, index) => (
            <Paragraph key={index} text={text} />
          ))}
        </>
      )}
    </QueryView>
  );
}

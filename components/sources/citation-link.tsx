import { router } from 'expo-router';

import type { PageReference } from '../../lib/content/books';
import { citation, pagesToLink } from '../../lib/content/citation';
import { TextLink } from '../ui/text-link';

export function CitationLink({ pages }: { pages: PageReference[] }) {
  return (
    <TextLink
      label={citation(pages)}
      onPress={() => router.navigate(`/source/${pagesToLink(pages)}`)}
    />
  );
}

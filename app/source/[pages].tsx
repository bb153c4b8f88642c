import { useLocalSearchParams } from 'expo-router';

import { NothingHere } from '../../components/shell/nothing-here';
import { BookCredit } from '../../components/sources/bibliography';
import { Quotation } from '../../components/sources/passage-card';
import { Screen } from '../../components/ui/screen';
import { Section } from '../../components/ui/section';
import { Text } from '../../components/ui/text';
import { useStores } from '../../hooks/app-context';
import { BOOKS, type PageReference } from '../../lib/content/books';
import { pagesFromLink } from '../../lib/content/citation';

function Page({ reference }: { reference: PageReference }) {
  const passages = useStores().library().passagesOnPage(reference);
  return (
    <Section title={`Page ${reference.page}`}>
      <BookCredit book={BOOKS[reference.book]} />
      {passages.length === 0 && (
        <Text>Citlali holds no passage from this page. You can look it up in that edition.</Text>
      )}
      {passages.map((passage) => (
        <Quotation key={passage.id} passage={passage} />
      ))}
    </Section>
  );
}

export default function SourceScreen() {
  const pages = pagesFromLink(useLocalSearchParams<{ pages: string }>().pages);
  if (!pages) return <NothingHere />;

  return (
    <Screen>
      <Text color="muted">
        These old books carry the prejudice of their time, and may describe sacrifice.
      </Text>
      {pages.map((reference) => (
        <Page key={`${reference.book} ${reference.page}`} reference={reference} />
      ))}
    </Screen>
  );
}

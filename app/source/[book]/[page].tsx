import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { z } from 'zod';

import { NothingHere } from '../../../components/shell/nothing-here';
import { Quotation } from '../../../components/sources/passage-card';
import { Screen } from '../../../components/ui/screen';
import { Text } from '../../../components/ui/text';
import { useStores } from '../../../hooks/app-context';
import { BOOK_IDS, BOOKS } from '../../../lib/content/books';

const referenceSchema = z.object({
  book: z.enum(BOOK_IDS),
  page: z.coerce.number().int().positive(),
});

export default function SourceScreen() {
  const { data: reference } = referenceSchema.safeParse(useLocalSearchParams());
  const { library } = useStores();
  if (!reference) return <NothingHere />;

  const { title, author, year, edition } = BOOKS[reference.book];
  const passages = library().passagesOnPage(reference);

  return (
    <Screen>
      <View>
        <Text variant="overline" color="muted">
          Page {reference.page}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {author}, {year}. {edition}
        </Text>
      </View>
      <Text color="muted">
        {passages.length > 0
          ? 'The passages that we hold from this page, word for word. The book carries the prejudice of its time, and may describe sacrifice.'
          : 'Citlali holds no passage from this page. You can look it up in the edition above.'}
      </Text>
      {passages.map((passage) => (
        <Quotation key={passage.id} passage={passage} />
      ))}
    </Screen>
  );
}

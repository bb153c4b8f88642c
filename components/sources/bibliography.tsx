import { View } from 'react-native';

import { BOOKS, type Book } from '../../lib/content/books';
import { Text } from '../ui/text';

const CORRELATION_STUDIES = [
  {
    title: 'Calendrical Systems of Central Mexico',
    credit: 'Caso, 1971. Handbook of Middle American Indians, vol. 10',
  },
  { title: 'El calendario mexica y la cronografía', credit: 'Tena, 1987' },
  {
    title: 'Exploring the 584286 Correlation between the Maya and European Calendars',
    credit: 'Martin and Skidmore, 2012',
  },
];

function Work({ title, credit }: { title: string; credit: string }) {
  return (
    <View accessible>
      <Text variant="gloss">{title}</Text>
      <Text variant="caption" color="muted">
        {credit}
      </Text>
    </View>
  );
}

export function BookCredit({ book: { title, author, year, edition } }: { book: Book }) {
  return <Work title={title} credit={`${author}, ${year}. ${edition}`} />;
}

export function BundledBooks() {
  return Object.values(BOOKS).map((book) => <BookCredit key={book.title} book={book} />);
}

export function CorrelationStudies() {
  return CORRELATION_STUDIES.map((study) => <Work key={study.title} {...study} />);
}

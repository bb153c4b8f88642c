import { View } from 'react-native';

import { BOOKS } from '../../lib/content/books';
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

export function BundledBooks() {
  return Object.values(BOOKS).map(({ title, author, year, edition }) => (
    <Work key={title} title={title} credit={`${author}, ${year}. ${edition}`} />
  ));
}

export function CorrelationStudies() {
  return CORRELATION_STUDIES.map((study) => <Work key={study.title} {...study} />);
}

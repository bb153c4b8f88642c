import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BOOKS, type PageReference } from '../../lib/content/books';
import { SPACE } from '../../lib/theme';
import { TextLink } from '../ui/text-link';

export function PageLinks({ pages }: { pages: PageReference[] }) {
  return (
    <View style={styles.links}>
      {pages.map(({ book, page }) => (
        <TextLink
          key={`${book}/${page}`}
          label={`${BOOKS[book].shortName}, p. ${page}`}
          onPress={() => router.navigate(`/source/${book}/${page}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
});

import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Row } from '../components/ui/row';
import { Screen } from '../components/ui/screen';
import { Section } from '../components/ui/section';
import { Text } from '../components/ui/text';

export default function AboutScreen() {
  return (
    <Screen>
      <View>
        <Text variant="display" role="heading">
          Citlali
        </Text>
        <Text variant="gloss">Aztec Day Sign Calendar</Text>
        <Text variant="caption" color="muted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <Text>
        The name comes from citlalin, Nahuatl for star. Citlali is for reflection, not prediction.
      </Text>
      <View>
        <Row title="Privacy policy" onPress={() => router.navigate('/privacy')} />
        <Row title="Terms of use" onPress={() => router.navigate('/terms')} />
      </View>
      <Section title="Credits">
        <Text>
          The count belongs to the Nahua, a living people, and to their neighbours. Citlali does not
          speak for them.
        </Text>
        <Text>
          Quotations come from six public-domain books by Spence, Alexander, Thomas, Bancroft and
          Brinton, transcribed by Project Gutenberg volunteers.
        </Text>
        <Text>
          The scenarios, readings, guide and pronunciations were written for Citlali by an AI model.
          A model also drew the glyphs, after the conventions shown in Spinden (1928).
        </Text>
        <Text>
          The typeface is Alegreya, by the Alegreya Project Authors, under the SIL Open Font
          License.
        </Text>
      </Section>
    </Screen>
  );
}

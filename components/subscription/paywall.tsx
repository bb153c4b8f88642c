import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { openTab } from '../../hooks/open-tab';
import { useColors } from '../../hooks/use-colors';
import { useEntitlement } from '../../hooks/use-entitlement';
import { SPACE } from '../../lib/theme';
import { SignTable } from '../glyph/sign-table';
import { Icon, type IconName } from '../ui/icon';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { TextLink } from '../ui/text-link';
import { MonthlyPlan } from './monthly-plan';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'today', text: 'A scenario for each of the 260 days' },
  { icon: 'star', text: 'Your star, and every choice in it' },
  { icon: 'ask', text: 'Answers that quote real books' },
];

export function Paywall() {
  const colors = useColors();
  const inTrial = useEntitlement().status === 'trial';
  return (
    <Screen>
      <SignTable count={5} />
      <View style={styles.pitch}>
        <Text variant="display" role="heading">
          Keep your star growing
        </Text>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={styles.benefit}>
            <Icon name={icon} color={colors.cochineal} />
            <Text style={styles.benefitText}>{text}</Text>
          </View>
        ))}
        <Text variant="caption" color="muted">
          {inTrial
            ? 'Your free trial is still running.'
            : 'These need a subscription after the free trial.'}{' '}
          Today, your birth sign, the guide and backups stay free.
        </Text>
      </View>
      <MonthlyPlan />
      <View style={styles.links}>
        <TextLink role="button" label="Not now" onPress={() => openTab('/')} />
        <TextLink label="Privacy policy" onPress={() => router.navigate('/privacy')} />
        <TextLink label="Terms of use" onPress={() => router.navigate('/terms')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: SPACE.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  benefitText: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
    marginTop: -SPACE.md,
  },
});

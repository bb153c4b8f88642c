import { Screen } from '../components/ui/screen';
import { Section } from '../components/ui/section';
import { Text } from '../components/ui/text';
import { TRIAL_DAYS } from '../lib/subscription/entitlement';

export default function TermsScreen() {
  return (
    <Screen>
      <Section title="What Citlali is for">
        <Text>
          Citlali is for personal reflection. It predicts nothing, and gives no medical, legal or
          financial advice. Answers in Ask are written by an AI and can be wrong, so check them
          against the passages shown.
        </Text>
      </Section>
      <Section title="Trial and subscription">
        <Text>
          Everything is free for {TRIAL_DAYS} days. The trial ends by itself and charges nothing.
          After it, the scenario, the star and Ask need a monthly subscription. Today, your birth
          sign, the guide, backups and deletion stay free.
        </Text>
        <Text>
          The store charges the price shown when you confirm, and again each month until you cancel
          there, at least 24 hours before the month ends. Refunds are handled by the store.
        </Text>
      </Section>
      <Section title="Limits">
        <Text>
          Ask needs a connection, has a daily limit, and may sometimes be unavailable. Your data is
          stored only on your phone, so we cannot recover it for you.
        </Text>
        <Text>The standard licence terms of the store where you got Citlali also apply.</Text>
      </Section>
    </Screen>
  );
}

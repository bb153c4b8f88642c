import { WhatIsSent } from '../components/ask/what-is-sent';
import { Screen } from '../components/ui/screen';
import { Section } from '../components/ui/section';
import { Text } from '../components/ui/text';

export default function PrivacyScreen() {
  return (
    <Screen>
      <Text variant="prose">
        Citlali has no account, no advertising, no analytics and no tracking.
      </Text>
      <Section title="On your phone">
        <Text>
          Your birth details, choices, conversations and settings are stored on this phone, and are
          left out of its cloud backup. Reminders are set on the phone too. A backup that you export
          is a plain file, and goes only where you send it.
        </Text>
      </Section>
      <Section title="When you ask">
        <Text>Nothing is sent until you agree, and you can withdraw that in Settings.</Text>
        <WhatIsSent />
        <Text>
          Requests carry no name or identifier. Like any server, ours sees your network address. It
          holds it in memory only, to limit how often one address can ask, and never logs it.
        </Text>
        <Text>If you report an answer, that one answer is kept in our log for review.</Text>
      </Section>
      <Section title="When you subscribe">
        <Text>
          Apple or Google takes the payment. The app asks the store whether you are subscribed.
          Nothing about your purchase goes to our server.
        </Text>
      </Section>
      <Section title="Deleting">
        <Text>
          “Delete all my data” in Settings erases everything that Citlali holds on this phone. It
          does not cancel a subscription, or reach backups that you have exported.
        </Text>
      </Section>
    </Screen>
  );
}

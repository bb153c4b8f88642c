import { showSaveFailure } from '../../hooks/show-toast';
import { useProfile } from '../../hooks/use-profile';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

/** Consent is only withdrawn here. It is given in Ask, beside the account of what is sent. */
export function ConsentSettings() {
  const { profile, change } = useProfile();
  return (
    <Section title="AI answers">
      {profile?.aiConsent ? (
        <>
          <Text>You have agreed to send your questions to Anthropic.</Text>
          <Button
            label="Withdraw consent"
            onPress={() => change({ aiConsent: false }).catch(showSaveFailure)}
          />
        </>
      ) : (
        <Text>
          Nothing is sent to an AI. We will ask for your consent before your next question.
        </Text>
      )}
    </Section>
  );
}

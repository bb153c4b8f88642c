import { showSaveFailure } from '../../hooks/show-toast';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useBackButton } from '../../hooks/use-back-button';
import { useOnLeave } from '../../hooks/use-on-leave';
import { useProfile } from '../../hooks/use-profile';
import { ProfileNotice } from '../birth/profile-notice';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { WhatIsSent } from './what-is-sent';

const TITLE = 'Before you ask';

export function ConsentRequest({ onAgreed, onDeclined }: { onAgreed(): void; onDeclined(): void }) {
  const { change } = useProfile();
  useAnnouncement(TITLE);
  useBackButton(onDeclined);
  useOnLeave(onDeclined);
  return (
    <Screen>
      <Text variant="display" role="heading">
        {TITLE}
      </Text>
      <ProfileNotice />
      <WhatIsSent />
      <Text color="muted">You can withdraw this in Settings.</Text>
      <Button
        label="Agree and send"
        kind="main"
        onPress={() => change({ aiConsent: true }).then(onAgreed, showSaveFailure)}
      />
      <Button label="Not now" onPress={onDeclined} />
    </Screen>
  );
}

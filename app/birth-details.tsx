import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { BirthFields } from '../components/birth/birth-fields';
import { ProfileNotice } from '../components/birth/profile-notice';
import { Button } from '../components/ui/button';
import { Screen } from '../components/ui/screen';
import { Text } from '../components/ui/text';
import { showSaveFailure } from '../hooks/show-toast';
import { useBirthForm } from '../hooks/use-birth-form';
import { useDiscardWarning } from '../hooks/use-discard-warning';
import { useProfile } from '../hooks/use-profile';
import { isSameBirthDetails, type BirthDetails } from '../lib/profile/birth-details';

function BirthDetailsForm({ stored }: { stored: BirthDetails }) {
  const { change } = useProfile();
  const form = useBirthForm(stored);
  const [saved, setSaved] = useState(false);
  useDiscardWarning(!saved && !isSameBirthDetails(form.details, stored));

  // Leaves only after the render that lifts the warning.
  useEffect(() => {
    if (saved) router.back();
  }, [saved]);

  function save() {
    const details = form.validate();
    if (details) change(details).then(() => setSaved(true), showSaveFailure);
  }

  return (
    <>
      <Text color="muted">Only the date decides your sign. These details stay on this phone.</Text>
      <BirthFields form={form} />
      <Button label="Save" kind="main" onPress={save} />
    </>
  );
}

export default function BirthDetailsScreen() {
  const { profile } = useProfile();
  return <Screen>{profile ? <BirthDetailsForm stored={profile} /> : <ProfileNotice />}</Screen>;
}

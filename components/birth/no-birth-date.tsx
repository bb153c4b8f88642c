import { router } from 'expo-router';

import { SignTable } from '../glyph/sign-table';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { ProfileNotice } from './profile-notice';

export function NoBirthDate() {
  return (
    <Screen>
      <ProfileNotice />
      <SignTable />
      <Text variant="prose" centred>
        The day you were born has one of these signs, and a number. Add your birth date to find
        them. It stays on this phone.
      </Text>
      <Button
        label="Add birth details"
        kind="main"
        onPress={() => router.navigate('/birth-details')}
      />
    </Screen>
  );
}

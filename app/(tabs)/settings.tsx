import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { BirthSignRow } from '../../components/birth/birth-sign-row';
import { ProfileNotice } from '../../components/birth/profile-notice';
import { ConsentSettings } from '../../components/settings/consent-settings';
import { DataSettings } from '../../components/settings/data-settings';
import { ReminderSettings } from '../../components/settings/reminder-settings';
import { SubscriptionSettings } from '../../components/settings/subscription-settings';
import { SourcesSheet } from '../../components/sources/sources-sheet';
import { Row } from '../../components/ui/row';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useProfile } from '../../hooks/use-profile';

export default function SettingsScreen() {
  const { profile } = useProfile();
  const [showsSources, setShowsSources] = useState(false);
  return (
    <Screen>
      <View>
        <Text variant="display" role="heading">
          Settings
        </Text>
        <BirthSignRow />
        <Row title="Birth details" onPress={() => router.navigate('/birth-details')} />
      </View>
      <ProfileNotice />
      {profile && <ReminderSettings profile={profile} />}
      <SubscriptionSettings />
      <ConsentSettings />
      <DataSettings />
      <View>
        <Row title="The guide" onPress={() => router.navigate('/guide')} />
        <Row title="Sources" onPress={() => setShowsSources(true)} />
        <Row title="About Citlali" onPress={() => router.navigate('/about')} />
      </View>
      {showsSources && <SourcesSheet onClosed={() => setShowsSources(false)} />}
    </Screen>
  );
}

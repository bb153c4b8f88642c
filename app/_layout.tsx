import { Stack } from 'expo-router';

import { Providers } from '../components/shell/providers';
import { gatePaidRoutes } from '../components/subscription/gate';
import { useColors } from '../hooks/use-colors';
import { useLaunch } from '../hooks/use-launch';
import { usePhoneEvents } from '../hooks/use-phone-events';
import { useProfile } from '../hooks/use-profile';
import { FONTS } from '../lib/theme';

export { ErrorScreen as ErrorBoundary } from '../components/shell/error-screen';

/** Puts the tabs under a screen that a deep link opens, so that it has a way back. */
export const unstable_settings = { anchor: '(tabs)' };

const TITLES = {
  scenario: 'Today’s scenario',
  'go-to-date': 'Go to date',
  'entry/[date]': 'A past choice',
  conversations: 'Past conversations',
  'birth-sign': 'Your birth sign',
  'birth-details': 'Birth details',
  'other-counts': 'Other counts',
  'sign/[signIndex]': 'Day sign',
  'guide/index': 'The guide',
  'guide/[id]': 'The guide',
  'source/[pages]': 'From the books',
  subscribe: 'Monthly plan',
  about: 'About',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  '+not-found': 'Not found',
};

function Screens() {
  const colors = useColors();
  const isNewUser = useProfile().status === 'missing';
  usePhoneEvents();

  return (
    <Stack
      screenLayout={gatePaidRoutes}
      screenOptions={{
        headerShadowVisible: false,
        headerTintColor: colors.ink,
        headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 21, fontWeight: 'normal' },
        headerBackTitle: 'Back',
        headerBackButtonDisplayMode: 'minimal',
      }}
    >
      <Stack.Protected guard={isNewUser}>
        <Stack.Screen name="onboarding" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={!isNewUser}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        {Object.entries(TITLES).map(([name, title]) => (
          <Stack.Screen key={name} name={name} options={{ title }} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const ready = useLaunch();
  return <Providers>{ready && <Screens />}</Providers>;
}

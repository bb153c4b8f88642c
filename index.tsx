import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { DateField, TimeField } from './components/native/date-and-time-fields';
import { Pager } from './components/native/pager';
import { Root } from './components/shell/root';
import { announce } from './lib/device/announce';
import { createAskServer } from './lib/device/ask-server';
import { createBackupFiles } from './lib/device/backup-files';
import { createBilling } from './lib/device/billing';
import { confirm } from './lib/device/confirm';
import { createConnectivity } from './lib/device/connectivity';
import { loadCorpus } from './lib/device/corpus';
import { tick } from './lib/device/haptics';
import { createReminders } from './lib/device/reminders';
import { parseAskUrl } from './lib/release-settings';
import type { Services } from './lib/services';
import { createAppStore } from './lib/stores/app-store';

const connectivity = createConnectivity();

const services: Services = {
  clock: { now: () => new Date() },
  storage: AsyncStorage,
  connectivity,
  askServer: createAskServer(parseAskUrl(process.env.EXPO_PUBLIC_ASK_URL)),
  billing: createBilling(connectivity),
  reminders: createReminders(),
  backupFiles: createBackupFiles(),
  loadCorpus,
  newId: randomUUID,
  confirm,
  tick,
  announce,
};

const app = {
  store: createAppStore(services),
  services,
  controls: { Pager, DateField, TimeField },
};

function Citlali() {
  return <Root app={app} routes={require.context('./app')} />;
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(Citlali);

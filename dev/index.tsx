import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import * as pickerFields from '../components/native/date-and-time-fields';
import { Root } from '../components/shell/root';
import { announce } from '../lib/device/announce';
import { createAskServer } from '../lib/device/ask-server';
import { createBackupFiles } from '../lib/device/backup-files';
import { confirm } from '../lib/device/confirm';
import { loadCorpus } from '../lib/device/corpus';
import { tick } from '../lib/device/haptics';
import type { Services } from '../lib/services';
import { createAppStore } from '../lib/stores/app-store';
import { createActions } from './panel/actions';
import { DevPanel } from './panel/dev-panel';
import * as browser from './stand-ins/browser';
import { createStandIns } from './stand-ins/create-stand-ins';
import { Pager } from './stand-ins/pager';
import * as typedFields from './stand-ins/typed-fields';

const inBrowser = Platform.OS === 'web';
const askUrl = process.env.EXPO_PUBLIC_ASK_URL;
const standIns = createStandIns({ storage: AsyncStorage, loadCorpus });

const services: Services = {
  ...standIns,
  askServer: askUrl ? createAskServer(askUrl) : standIns.askServer,
  backupFiles: inBrowser ? browser.createBackupFiles() : createBackupFiles(),
  confirm: inBrowser ? browser.confirm : confirm,
  newId: randomUUID,
  tick,
  announce: inBrowser ? () => {} : announce,
};

const { DateField, TimeField } = inBrowser ? typedFields : pickerFields;
const app = {
  store: createAppStore(services),
  services,
  controls: { Pager, DateField, TimeField },
};
const actions = createActions(app, standIns);

function CitlaliDev() {
  return (
    <>
      <Root app={app} routes={require.context('../app')} />
      <DevPanel switches={standIns.switches} actions={actions} />
    </>
  );
}

registerRootComponent(CitlaliDev);

// @ts-check

// First, because uuid and tweetnacl look for `crypto` as they load.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {cameraService} from './src/services/cameraService';
import {clockService} from './src/services/clockService';
import {DateTimePicker} from './src/services/dateTimePicker/DateTimePicker';
import {filePickerService} from './src/services/filePickerService';
import {createCloudLoader} from './src/services/firebaseService';
import {firebaseSettings} from './src/services/firebaseSettings';
import {hapticsService} from './src/services/hapticsService';
import {keychainService} from './src/services/keychainService';
import {readDeviceLocale} from './src/services/localeService';
import {createNetworkService} from './src/services/networkService';
import {createReminderService} from './src/services/reminderService';
import {shareSheetService} from './src/services/shareSheetService';
import {storageService} from './src/services/storageService';
import {systemService} from './src/services/systemService';

/** @type {import('./src/types/services').Services} */
const services = {
  storage: storageService,
  clock: clockService,
  locale: readDeviceLocale(),
  haptics: hapticsService,
  reminders: createReminderService(),
  camera: cameraService,
  keychain: keychainService,
  shareSheet: shareSheetService,
  filePicker: filePickerService,
  network: createNetworkService(),
  loadCloud: createCloudLoader(firebaseSettings),
  system: systemService,
  DateTimePicker,
};

function Spareroll() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Spareroll);

// Entry point of the browser preview: the phone's App, with stand-ins for its services.
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { App } from '../src/App';
import { openDatabase } from '../src/database/openDatabase';
import { navigationRef } from '../src/navigation/AppNavigator';
import { createBrowserServices } from './browser/createBrowserServices';
import { keepInputFocus } from './browser/keepInputFocus';
import { openPersistentConnection } from './browser/persistentSql';
import { suppressBrowserGestures } from './browser/suppressBrowserGestures';

// The native projects link these files; a browser has to load them.
const FONT_FILES = {
  'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
  'Montserrat-SemiBold': require('../src/assets/fonts/Montserrat-SemiBold.ttf'),
  'NunitoSans-Bold': require('../src/assets/fonts/NunitoSans-Bold.ttf'),
  'NunitoSans-Regular': require('../src/assets/fonts/NunitoSans-Regular.ttf'),
  'NunitoSans-SemiBold': require('../src/assets/fonts/NunitoSans-SemiBold.ttf'),
  'NunitoSans-SemiBoldItalic': require('../src/assets/fonts/NunitoSans-SemiBoldItalic.ttf'),
};

const connectionPromise = openPersistentConnection();
const services = {
  ...createBrowserServices(),
  openSqlConnection: () => connectionPromise,
};

// Lets browser tests prepare data, inject failures and open a screen.
window.preview = {
  navigation: navigationRef,
  getConnection: () => connectionPromise,
  async writeChanges(changes) {
    const database = await openDatabase(await connectionPromise);
    await database.writeChanges(changes);
  },
};

function Preview() {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  return areFontsLoaded && <App services={services} />;
}

keepInputFocus();
suppressBrowserGestures();
registerRootComponent(Preview);

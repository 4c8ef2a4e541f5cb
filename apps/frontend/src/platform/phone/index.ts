// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { expoServices } from '../expoServices';
import type { Services } from '../services';
import { appleSignIn } from './apple';
import { phoneDocumentPicker } from './documentPicker';
import { openPhoneFileStore } from './files';
import { phoneNotifier } from './notifier';
import { phoneSharing } from './sharing';
import { phoneTextScale } from './textScale';
import { onUncaught } from './uncaught';
import { phoneVault } from './vault';

export function phoneServices(serverUrl: string): Services {
  return {
    ...expoServices(),
    serverUrl,
    languages: getLocales().map((locale) => locale.languageCode),
    RootView: GestureHandlerRootView,
    databases: { open: openDatabaseAsync, remove: deleteDatabaseAsync },
    documentPicker: phoneDocumentPicker,
    openFileStore: (userId) => openPhoneFileStore(userId),
    apple: Platform.OS === 'ios' ? appleSignIn : null,
    billing: null,
    onUncaught,
    vault: phoneVault,
    sharing: phoneSharing,
    notifier: phoneNotifier,
    textScale: phoneTextScale,
  };
}

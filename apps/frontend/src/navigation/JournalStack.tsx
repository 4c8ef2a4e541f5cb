import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { EntryScreen } from '../screens/entry/EntryScreen';
import { PatternScreen } from '../screens/pattern/PatternScreen';
import { ReflectionScreen } from '../screens/reflection/ReflectionScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen, Group } = createNativeStackNavigator<Routes>();

/** Every screen of a signed-in user. With `getComponent`, a screen's code first runs when it opens. */
export function JournalStack(): ReactNode {
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Entry" getComponent={() => EntryScreen} />
      <Screen name="Pattern" getComponent={() => PatternScreen} />
      <Screen name="Settings" getComponent={() => SettingsScreen} />
      <Group screenOptions={{ animation: 'fade_from_bottom' }}>
        <Screen name="CheckIn" getComponent={() => CheckInScreen} />
        <Screen name="Reflection" getComponent={() => ReflectionScreen} />
      </Group>
    </Navigator>
  );
}

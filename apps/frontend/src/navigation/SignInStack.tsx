import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import type { Routes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

export function SignInStack(params: Routes['SignIn']): ReactNode {
  return (
    <Navigator screenOptions={{ headerShown: false }}>
      <Screen name="SignIn" component={SignInScreen} initialParams={params} />
      <Screen name="SignInCode" getComponent={() => CodeScreen} />
    </Navigator>
  );
}

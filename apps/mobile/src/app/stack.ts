import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '../navigation/routes.ts';

export const Stack = createNativeStackNavigator<Routes>();

type RootStack = typeof Stack;

// Gives `useNavigation()` the names and parameters of our routes.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {
    Navigator: RootStack['Navigator'];
  }
}

import { type StackActionType, StackActions } from '@react-navigation/native';

import type { Routes } from './routes.ts';

export const BACK_TO_SONGS = StackActions.popTo('Tabs', { screen: 'Songs' });

export function backToEditor(place: Routes['SongEditor']): StackActionType {
  return StackActions.popTo('SongEditor', place);
}

import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePendingLinks } from '../navigation/pendingLinks.ts';
import type { Routes } from '../navigation/routes.ts';

/** A sign-in link opens at once. A song or an invitation waits until there is someone to open it. */
export function useFollowLinks(
  navigation: NavigationContainerRef<Routes> | null,
  canOpenSongs: boolean,
): void {
  const pendingLinks = usePendingLinks();
  const { signInLink, destination } = useStore(pendingLinks.store);

  useEffect(() => {
    if (!navigation || !destination || !canOpenSongs) return;

    pendingLinks.clear('destination');
    navigation.reset({ routes: [{ name: 'Tabs' }, destination] });
  }, [navigation, pendingLinks, destination, canOpenSongs]);

  useEffect(() => {
    if (!navigation || !signInLink) return;

    pendingLinks.clear('signInLink');
    navigation.dispatch(StackActions.push(signInLink.name, signInLink.params));
  }, [navigation, pendingLinks, signInLink]);
}

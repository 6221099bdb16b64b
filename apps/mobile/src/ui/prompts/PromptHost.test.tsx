import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { toast } from 'sonner-native';

import { tap } from '../../../test/actions.ts';
import { createI18n } from '../../i18n/createI18n.ts';
import { Button } from '../Button.tsx';
import { showToast, ToastHost } from '../toast.tsx';
import { PromptHost, usePrompts } from './PromptHost.tsx';

const Stack = createNativeStackNavigator();

async function openMenu() {
  const share = jest.fn();

  function Songs() {
    const navigation = useNavigation();
    const prompts = usePrompts();

    function open() {
      const more = () => prompts.openMenu({ title: 'Second menu', items: [] });
      const items = [
        { label: 'Share', onPress: share },
        { label: 'More', onPress: more },
      ];

      prompts.openMenu({ title: 'First menu', items });
      showToast('Saved', {
        action: { label: 'Show', onPress: () => navigation.navigate('Account') },
      });
    }

    return <Button label="Menu" onPress={open} />;
  }

  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('en')}>
        <NavigationContainer>
          <Stack.Navigator screenLayout={({ children }) => <PromptHost>{children}</PromptHost>}>
            <Stack.Screen name="Songs" component={Songs} />
            <Stack.Screen name="Account">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </I18nextProvider>
      <ToastHost />
    </GestureHandlerRootView>,
  );
  await tap('Menu');

  return { share };
}

/** Where a toast must be drawn to lie above a modal. */
function topLayer() {
  return within(screen.UNSAFE_getByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal));
}

afterEach(() => {
  toast.dismiss();
  jest.restoreAllMocks();
});

test('a menu item acts once', async () => {
  const { share } = await openMenu();

  await tap('Share');

  expect(share).toHaveBeenCalledTimes(1);
});

test('a menu item waits for word that the menu has gone, but only on iOS', async () => {
  const { share } = await openMenu();
  jest.spyOn(Modal.prototype, 'componentDidUpdate').mockImplementation(() => {});

  await tap('Share');

  expect(share).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('a menu item can open another menu', async () => {
  await openMenu();

  await tap('More');

  expect(await screen.findByText('Second menu')).toBeOnTheScreen();
});

test('a toast lies above a sheet', async () => {
  await openMenu();

  expect(topLayer().getByText('Saved')).toBeOnTheScreen();
});

test("a sheet closes when a toast's action opens another screen", async () => {
  await openMenu();

  fireEvent.press(topLayer().getByRole('button', { name: 'Show' }));

  await waitFor(() => expect(screen.UNSAFE_queryByType(Modal)).toBeNull());
});

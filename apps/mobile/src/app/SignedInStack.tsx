import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AccountScreen } from '../features/account/AccountScreen.tsx';
import { ActivityScreen } from '../features/activity/ActivityScreen.tsx';
import { VersionScreen } from '../features/activity/VersionScreen.tsx';
import { BlockedScreen } from '../features/community/BlockedScreen.tsx';
import { ReportScreen } from '../features/community/ReportScreen.tsx';
import { SongEditorScreen } from '../features/editor/SongEditorScreen.tsx';
import { NoteDetailScreen } from '../features/editor/sound/NoteDetailScreen.tsx';
import { SamplerDetailScreen } from '../features/editor/sound/SamplerDetailScreen.tsx';
import { ExportScreen } from '../features/export/ExportScreen.tsx';
import { AcceptInvitationScreen } from '../features/invite/AcceptInvitationScreen.tsx';
import { InviteScreen } from '../features/invite/InviteScreen.tsx';
import { JoinWithCodeScreen } from '../features/invite/JoinWithCodeScreen.tsx';
import { NewSongScreen } from '../features/new-song/NewSongScreen.tsx';
import { CreditsScreen } from '../features/samples/CreditsScreen.tsx';
import { EditSampleScreen } from '../features/samples/EditSampleScreen.tsx';
import { SamplePickerScreen } from '../features/samples/SamplePickerScreen.tsx';
import { UploadSampleScreen } from '../features/samples/UploadSampleScreen.tsx';
import { SongSettingsScreen } from '../features/song-settings/SongSettingsScreen.tsx';
import { PlayerEffects } from '../studio/PlayerEffects.tsx';
import { SyncToasts } from '../studio/SyncToasts.tsx';
import { colors, radius } from '../ui/theme.ts';
import { AppNavigator } from './AppNavigator.tsx';
import { Stack } from './stack.ts';
import { Tabs } from './Tabs.tsx';

/** Low enough at first to leave the beat in view. */
const FORM_SHEET: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [0.68, 0.94],
  sheetGrabberVisible: true,
  sheetCornerRadius: radius.sheet,
  contentStyle: { backgroundColor: colors.panel },
};

export function SignedInStack(): ReactNode {
  const effects = (
    <>
      <SyncToasts />
      <PlayerEffects />
    </>
  );

  return (
    <AppNavigator canOpenSongs effects={effects}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="NewSong"
        component={NewSongScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      {/* A painted stroke must never become the swipe back. */}
      <Stack.Screen
        name="SongEditor"
        component={SongEditorScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SongSettings" component={SongSettingsScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Version" component={VersionScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
      <Stack.Screen name="JoinWithCode" component={JoinWithCodeScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />

      <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
        <Stack.Screen name="SamplePicker" component={SamplePickerScreen} />
        <Stack.Screen name="UploadSample" component={UploadSampleScreen} />
        <Stack.Screen name="EditSample" component={EditSampleScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>

      <Stack.Group screenOptions={FORM_SHEET}>
        <Stack.Screen name="SamplerDetail" component={SamplerDetailScreen} />
        <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
      </Stack.Group>
    </AppNavigator>
  );
}

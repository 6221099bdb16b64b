import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportRequest } from '@stepjam/core/api/community';
import type { SamplerKind } from '@stepjam/core/song';

export type EditorTab = 'patterns' | 'arranger' | 'mixer';

export type TabRoutes = {
  Songs: undefined;
  Community: undefined;
  Samples: undefined;
};

export type Routes = {
  SignIn: undefined;
  EnterCode: { email: string };
  RedeemLink: { token: string };
  ChooseName: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewSong: undefined;
  AcceptInvitation: { token: string };
  JoinWithCode: undefined;
  Account: undefined;
  Blocked: undefined;
  Report: { kind: ReportRequest['kind']; id: string; name: string };

  /** Beside `songId`, the parameters name a place to jump to. */
  SongEditor: { songId: string; tab?: EditorTab; pattern?: number; samplerId?: string };
  SamplerDetail: { songId: string; samplerId: string };
  NoteDetail: { songId: string; pattern: number; samplerId: string; step: number; pitch: number };
  SongSettings: { songId: string };
  Invite: { songId: string };
  Activity: { songId: string; tab?: 'edits' | 'versions' };
  Version: { songId: string; versionId: string };
  Export: { songId: string };

  /** Adds a sampler of that kind or, given `samplerId`, swaps that sampler's sound. */
  SamplePicker: { songId: string; kind: SamplerKind; samplerId?: string };
  UploadSample: undefined;
  EditSample: { sampleId: string };
  Credits: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

import type { en } from './en.ts';
import { account } from './it/account.ts';
import { activity } from './it/activity.ts';
import { arranger } from './it/arranger.ts';
import { common } from './it/common.ts';
import { community } from './it/community.ts';
import { editor } from './it/editor.ts';
import { errors } from './it/errors.ts';
import { exportText } from './it/export.ts';
import { invite } from './it/invite.ts';
import { mixer } from './it/mixer.ts';
import { music } from './it/music.ts';
import { patterns } from './it/patterns.ts';
import { player } from './it/player.ts';
import { samples } from './it/samples.ts';
import { signIn } from './it/signIn.ts';
import { songs } from './it/songs.ts';
import { songSettings } from './it/songSettings.ts';
import { sound } from './it/sound.ts';
import { sync } from './it/sync.ts';
import { units } from './it/units.ts';

export const it: typeof en = {
  account,
  activity,
  arranger,
  common,
  community,
  editor,
  errors,
  export: exportText,
  invite,
  mixer,
  music,
  patterns,
  player,
  samples,
  signIn,
  songs,
  songSettings,
  sound,
  sync,
  units,
};

import { account } from './en/account.ts';
import { activity } from './en/activity.ts';
import { arranger } from './en/arranger.ts';
import { common } from './en/common.ts';
import { community } from './en/community.ts';
import { editor } from './en/editor.ts';
import { errors } from './en/errors.ts';
import { exportText } from './en/export.ts';
import { invite } from './en/invite.ts';
import { mixer } from './en/mixer.ts';
import { music } from './en/music.ts';
import { patterns } from './en/patterns.ts';
import { player } from './en/player.ts';
import { samples } from './en/samples.ts';
import { signIn } from './en/signIn.ts';
import { songs } from './en/songs.ts';
import { songSettings } from './en/songSettings.ts';
import { sound } from './en/sound.ts';
import { sync } from './en/sync.ts';
import { units } from './en/units.ts';

export const en = {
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

import { MAX_PENDING_INVITATIONS } from '@stepjam/core/api/invitations';
import { MAX_SAMPLES_PER_USER } from '@stepjam/core/samples';

import type { ApiFailure } from '../../api/failure.ts';

export const errors = {
  unreachable: "Can't reach server",
  timeout: "Can't reach server",

  invalid_request: 'The server didn’t accept that. Check it and try again.',
  unauthenticated: 'You were signed out. Sign in again to carry on.',
  forbidden: 'You don’t have access to this.',
  not_found: 'This no longer exists.',
  too_large: 'That is too large to send.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  unavailable: 'The server is busy. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Try again.',

  wrong_password: 'Wrong password. If you forgot it, sign in with an e-mail link.',
  link_expired: 'This link has expired or was already used. Ask for a new one.',
  wrong_code: 'That code is wrong or has expired. Check the latest e-mail.',

  song_deleted: 'This song was deleted',
  song_limit: 'You have as many songs as an account can hold. Delete one to make room.',
  socket_limit: 'Too many songs are open on your devices. Close one.',
  block_limit: 'You can’t block any more people. Unblock someone first.',
  edit_refused: 'There is no room for that in the song. Delete a track first.',
  version_limit: 'This song has as many named versions as it can hold.',

  cannot_invite_self: 'That is your own address.',
  already_participant: 'That person is already in this song.',
  already_invited: 'That address already has an invitation. Revoke it to send a new one.',
  too_many_invitations: `A song can have ${MAX_PENDING_INVITATIONS} pending invitations. Revoke one first.`,
  invitation_not_found: 'We can’t find this invitation. Check the link or the code.',
  invitation_used: 'This invitation was already used. Ask for a new one.',
  invitation_revoked: 'This invitation was withdrawn.',
  invitation_expired: 'This invitation has expired. Ask for a new one.',

  sample_limit: `${MAX_SAMPLES_PER_USER} of ${MAX_SAMPLES_PER_USER} used. Delete an upload to make room.`,
  invalid_wav: 'That WAV file can’t be used.',
  wrong_offset: 'The upload was interrupted. Try again.',
  too_many_uploads: 'Too many uploads are unfinished. Try again tomorrow.',

  empty_arrangement: 'Add a pattern to the arranger first',
  invalid_ogg: 'The exported file was damaged. Export it again.',
  export_quota: 'Your exports have filled your space. Delete one to make room.',
  export_unfinished: 'This export has not finished uploading.',
  export_finished: 'This export is already finished.',
} satisfies Record<ApiFailure['code'], string>;

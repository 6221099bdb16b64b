export const songSettings = {
  title: 'Song settings',
  remix: { of: 'Remix of “{{title}}”', by: 'by {{name}}' },
  goPublic: {
    title: 'Make this song public?',
    message: 'Anyone will be able to find, play and edit it. Its history up to now stays private.',
    confirm: 'Make public',
  },
  goPrivate: {
    title: 'Make this song private?',
    message: 'Only you and the people you invite will be able to open it.',
    losingAccess_one: '{{names}} joined without an invitation, and will lose access.',
    losingAccess_other:
      'These {{count}} people joined without an invitation, and will lose access: {{names}}.',
    confirm: 'Make private',
  },
  participants: 'Participants',
  roles: { creator: 'Creator', editor: 'Editor' },
  you: '{{role}} · you',
  invite: 'Invite someone',
  remove: {
    label: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message: 'They can’t edit this song again unless you invite them.',
    keepEdits: 'Remove, and keep their edits',
    revertEdits: 'Remove, and revert their edits',
    revertDetail: 'Everyone else’s work stays.',
    done: '{{name}} was removed.',
    reverted: '{{name}} was removed, and their edits reverted.',
    notReverted: '{{name}} was removed, but their edits could not be reverted.',
  },
  delete: {
    label: 'Delete song',
    title: 'Delete this song?',
    message: 'It is deleted for everyone, with its versions and exports. This cannot be undone.',
    confirm: 'Delete for everyone',
  },
  leave: {
    label: 'Leave song',
    title: 'Leave this song?',
    message: 'Your edits stay in it. If it is private, you will need a new invitation to return.',
    confirm: 'Leave',
  },
};

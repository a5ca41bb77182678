export const saved = {
  title: 'Saved',
  save: 'Save {{spaceName}}',
  remove: 'Remove {{spaceName}} from saved',
  removed: 'Removed {{spaceName}}',
  signInTitle: 'Sign in to save {{spaceName}}',
  loadError: 'Couldn’t load saved spaces',
  empty: {
    title: 'Nothing saved yet',
    message: 'Tap the heart on a space to keep it here.',
  },
  signedOut: {
    title: 'Keep your shortlist here',
    message: 'Sign in to save spaces and find them again on any phone.',
    signInTitle: 'Sign in to see your saved spaces',
  },
} as const;

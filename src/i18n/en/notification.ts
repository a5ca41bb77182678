export const notification = {
  prompt: 'Get a notification when they reply',
  turnOn: 'Turn on',
} as const;

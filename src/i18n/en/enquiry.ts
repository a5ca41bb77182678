export const enquiry = { signInTitle: 'Sign in to enquire about {{spaceName}}' } as const;

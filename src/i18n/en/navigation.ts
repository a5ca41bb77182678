export const navigation = {
  tabs: {
    Home: 'Home',
    Saved: 'Saved',
    Assistant: 'Assistant',
    Enquiries: 'Enquiries',
    Profile: 'Profile',
  },
  tabWithBadge: '{{label}}, {{count}} unread',
} as const;

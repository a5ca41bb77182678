export const platform = {
  enquiryChannelName: 'Enquiries and replies',
} as const;

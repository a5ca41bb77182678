import { getStateFromPath } from '@react-navigation/native';

import { createLinking } from '@/navigation/linking';

const { config } = createLinking('https://deskari.example');

describe('createLinking', () => {
  it.each([
    ['/app/spaces/space-1', { name: 'SpaceDetail', params: { spaceId: 'space-1' } }],
    ['/app/enquiries/enquiry-1', { name: 'EnquiryThread', params: { enquiryId: 'enquiry-1' } }],
  ])('opens %s above the tabs', (path, expectedRoute) => {
    expect(getStateFromPath(path, config)?.routes).toMatchObject([{ name: 'Tabs' }, expectedRoute]);
  });

  it('ignores a path that names another screen', () => {
    expect(getStateFromPath('/EnquirySent', config)).toBeUndefined();
  });
});

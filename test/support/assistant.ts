import { screen } from '@testing-library/react-native';

import type { PermissionState } from '@/platform';

import { buildUser } from '../../dev/mock-api/records/auth';
import { createFakeServices } from './fakes';
import { fillField, pressButton } from './interactions';
import { mockApi } from './mockApi';
import { renderScreen } from './renderApp';

export const COMPOSER_LABEL = 'Type, or hold the mic';

export async function renderAssistant(microphonePermission: PermissionState = 'granted') {
  const services = createFakeServices();
  services.audioRecorder.permission = microphonePermission;
  await renderScreen('Assistant', { user: buildUser(), services });
  await screen.findByText('What do you need?');
  await screen.findByText(/left today$/);
  return services;
}

export async function sendText(text: string) {
  fillField(COMPOSER_LABEL, text);
  await pressButton('Send');
}

export async function completeTurn(text = 'A cabin for 4') {
  const expectedCount = mockApi.records.remainingTurnCount - 1;
  await sendText(text);
  await screen.findByText(`${expectedCount} questions left today`);
}

export function getLastTurnBody() {
  return mockApi.listRequests('POST /assistant').at(-1)?.body;
}

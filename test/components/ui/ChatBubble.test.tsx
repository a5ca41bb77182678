import { render, screen } from '@testing-library/react-native';

import { ChatBubble } from '@/components/ui/ChatBubble';

it.each([
  ['incoming', 'Banyan Works: See you on Monday.'],
  ['outgoing', 'You: See you on Monday.'],
] as const)('labels an %s message "%s"', (direction, expectedLabel) => {
  render(<ChatBubble text="See you on Monday." direction={direction} counterpartName="Banyan Works" />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

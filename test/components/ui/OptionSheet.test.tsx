import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { OptionSheet } from '@/components/ui/OptionSheet';

const SORT_OPTIONS = [
  { value: 'relevance', label: 'Relevance' },
  { value: 'rating', label: 'Rating' },
];

function renderSheet() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  render(<OptionSheet isVisible title="Sort by" options={SORT_OPTIONS} value="relevance" {...handlers} />, {
    wrapper: NavigationContainer,
  });
  return handlers;
}

describe('OptionSheet', () => {
  it('checks the option that matches value', () => {
    renderSheet();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Relevance/);
  });

  it('calls onSelect with the pressed value', () => {
    const { onSelect } = renderSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Rating' }));

    expect(onSelect).toHaveBeenCalledWith('rating');
  });

  it('closes after a selection', () => {
    const { onClose } = renderSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Rating' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

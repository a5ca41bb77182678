import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

const PLAN_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'monthly', label: 'Monthly' },
];

function renderControl() {
  const onChange = jest.fn();
  render(
    <SegmentedControl accessibilityLabel="Plan" options={PLAN_OPTIONS} value="monthly" onChange={onChange} />,
  );
  return { onChange };
}

describe('SegmentedControl', () => {
  it('calls onChange with the pressed value', () => {
    const { onChange } = renderControl();

    fireEvent.press(screen.getByRole('radio', { name: 'Day' }));

    expect(onChange).toHaveBeenCalledWith('day');
  });

  it('ignores a press on the checked segment', () => {
    const { onChange } = renderControl();

    fireEvent.press(screen.getByRole('radio', { checked: true }));

    expect(onChange).not.toHaveBeenCalled();
  });
});

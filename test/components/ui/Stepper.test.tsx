import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from '@/components/ui/Stepper';

function TeamSizeStepper({ initialValue = 6, forcedValue }: { initialValue?: number; forcedValue?: number }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper
      label="Team size"
      hint={`value=${value}`}
      value={forcedValue ?? value}
      onChange={setValue}
      min={1}
      max={500}
    />
  );
}

function getInput() {
  return screen.getByLabelText('Team size');
}

describe('Stepper', () => {
  it.each([
    ['Increase Team size', '7'],
    ['Decrease Team size', '5'],
  ])('steps by one on "%s"', (name, expectedText) => {
    render(<TeamSizeStepper />);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(getInput()).toHaveDisplayValue(expectedText);
  });

  it.each([
    ['Decrease Team size', 1],
    ['Increase Team size', 500],
  ])('disables "%s" at %d', (name, initialValue) => {
    render(<TeamSizeStepper initialValue={initialValue} />);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it.each([
    ['120', 'value=120'],
    [' 12 ', 'value=12'],
    ['0', 'value=1'],
    ['900', 'value=500'],
  ])('emits the typed text %j as %s before blur', (text, expectedHint) => {
    render(<TeamSizeStepper />);

    fireEvent.changeText(getInput(), text);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it.each(['2.5', '-3', 'six'])('ignores the text %j', (text) => {
    render(<TeamSizeStepper />);

    fireEvent.changeText(getInput(), text);

    expect(getInput()).toHaveDisplayValue('6');
  });

  it('names max when the typed number exceeds it', () => {
    render(<TeamSizeStepper />);

    fireEvent.changeText(getInput(), '900');

    expect(screen.getByText('The maximum is 500')).toBeOnTheScreen();
  });

  it('allows an empty input during editing', () => {
    render(<TeamSizeStepper />);

    fireEvent.changeText(getInput(), '');

    expect(getInput()).toHaveDisplayValue('');
  });

  it('shows min when an empty input loses focus', () => {
    render(<TeamSizeStepper />);
    fireEvent.changeText(getInput(), '');

    fireEvent(getInput(), 'blur');

    expect(getInput()).toHaveDisplayValue('1');
  });

  it('replaces typed text when the value prop changes', () => {
    render(<TeamSizeStepper />);
    fireEvent.changeText(getInput(), '40');

    screen.rerender(<TeamSizeStepper forcedValue={1} />);

    expect(getInput()).toHaveDisplayValue('1');
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../../../../dev/testing/render';
import { Banner } from './Banner';
import MonthCalendar from './MonthCalendar';
import { Stepper } from './Stepper';
import { TextField } from './TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

function LegsStepper() {
  const [legCount, setLegCount] = useState(1);
  return <Stepper label="Legs" value={legCount} min={1} max={2} onChange={setLegCount} />;
}

it("announces a field's error", async () => {
  await renderScreen(<TextField label="Name" error="Enter a name" />);

  expect(announce.mock.calls).toEqual([['Enter a name']]);
});

it('announces an error banner with its title', async () => {
  await renderScreen(<Banner tone="error" title="Not saved" message="The match has ended" />);

  expect(announce.mock.calls).toEqual([['Not saved. The match has ended']]);
});

it('does not announce an informational banner', async () => {
  await renderScreen(<Banner message="This match is rated" />);

  expect(announce).not.toHaveBeenCalled();
});

it("announces a stepper's new value, and not its first", async () => {
  await renderScreen(<LegsStepper />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Legs' }));

  expect(announce.mock.calls).toEqual([['Legs: 2']]);
});

it('announces the month that the calendar moves to', async () => {
  await renderScreen(<MonthCalendar value={new Date(2027, 0, 12)} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(announce.mock.calls).toEqual([['February 2027']]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { advanceTime, renderScreen } from '../../../../dev/testing/render';
import { Button } from './Button';
import { useConfirm } from './ConfirmProvider';
import { Sheet } from './Sheet';
import { useSheetDiscardGuard } from './useDiscardGuard';

function GuardedForm() {
  const [isChanged, setIsChanged] = useState(false);
  useSheetDiscardGuard(isChanged);
  return <Button label={isChanged ? 'Revert' : 'Change'} onPress={() => setIsChanged(!isChanged)} />;
}

function Example({ onAnswer = undefined }) {
  const [isOpen, setIsOpen] = useState(false);
  const confirm = useConfirm();
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Options" onClose={() => setIsOpen(false)}>
        <Button label="Delete" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(onAnswer)} />
        <GuardedForm />
      </Sheet>
    </>
  );
}

const backListeners = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(300);
}

async function pressHardwareBack() {
  act(() => void backListeners.at(-1)());
  await advanceTime(300);
}

it('closes on Android Back', async () => {
  await renderScreen(<Example />);
  await pressButton('Open');

  await pressHardwareBack();

  expect(screen.queryByText('Options', { includeHiddenElements: true })).toBeNull();
});

it('declines a confirmation on Android Back and leaves the sheet below it open', async () => {
  const onAnswer = jest.fn();
  await renderScreen(<Example onAnswer={onAnswer} />);
  await pressButton('Open');
  await pressButton('Delete');

  await pressHardwareBack();

  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(screen.getByText('Options')).toBeOnTheScreen();
});

it('hides the screen from screen readers while it is open', async () => {
  await renderScreen(<Example />);

  await pressButton('Open');

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

describe('with unsaved changes', () => {
  beforeEach(async () => {
    await renderScreen(<Example />);
    await pressButton('Open');
    await pressButton('Change');
  });

  it('keeps the changes after Android Back and Keep editing', async () => {
    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Revert' })).toBeOnTheScreen();
  });

  it('hides the sheet from screen readers while it asks', async () => {
    await pressHardwareBack();

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual(['Discard your changes?']);
  });

  it('closes after Android Back and Discard', async () => {
    await pressHardwareBack();
    await pressButton('Discard');

    expect(screen.queryByText('Options')).toBeNull();
  });

  it('closes without a question once the changes are reverted', async () => {
    await pressButton('Revert');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});

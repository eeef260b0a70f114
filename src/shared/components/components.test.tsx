import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderInApp } from '@test/support/render';

import { Button, Dialog, Sheet, showToast, SwitchRow } from '.';

test('a switch row reports the opposite of its state', () => {
  const onChange = jest.fn();
  renderInApp(<SwitchRow title="Voice" isOn onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Voice', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a busy button cannot be pressed a second time', () => {
  const onPress = jest.fn();
  renderInApp(<Button label="Save" isBusy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a dialog and a sheet can always be left', () => {
  const onLeave = jest.fn();
  renderInApp(
    <Sheet title="Menu" onClose={onLeave}>
      <Dialog title="Sure?" onDismiss={onLeave} />
    </Sheet>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onLeave).toHaveBeenCalledTimes(2);
});

test('an error toast offers its action', async () => {
  const onPress = jest.fn();
  renderInApp(null);
  act(() => showToast('Could not save route', { isError: true, action: { label: 'Retry', onPress } }));
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

import { Alert } from 'react-native';

import { deviceDialogs } from '../../src/services/dialogs';

const request = {
  title: 'Title',
  message: 'Message',
  confirmLabel: 'Yes',
  cancelLabel: 'No',
  isDestructive: true,
};

it.each([
  ['Yes', true],
  ['No', false],
])('resolves a press on %s to %s', async (label, isConfirmed) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === label)?.onPress?.(),
    );
  expect(await deviceDialogs.requestConfirmation(request)).toBe(isConfirmed);
});

it('resolves a dismissal to false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());
  expect(await deviceDialogs.requestConfirmation(request)).toBe(false);
});

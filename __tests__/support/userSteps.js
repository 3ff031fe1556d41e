// What a user does to the mounted app, under Jest.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

export const labelled = name => screen.findByLabelText(name);

export const press = async (...names) => {
  for (const name of names) {
    // The last is the one on top: a dialog's button, not the form's.
    const target = (await screen.findAllByLabelText(name)).at(-1);
    await act(async () => fireEvent.press(target));
  }
};

export const type = async (name, text) =>
  fireEvent.changeText(await labelled(name), text);

export const see = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

// By count, since a failed match would print the element's whole tree at each try.
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const saveForm = async () => {
  await press('Save');
  await gone('Scan QR');
};

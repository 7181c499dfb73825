import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';

import { flushUpdates, pressButton, renderCoordinatorApp, renderWorkerApp } from '../../../jest/renderApp';
import { FormScrollView } from '../FormScrollView';

const renderInviteForm = () => renderCoordinatorApp({ route: { name: 'UserEditor' } });

describe('screen reader', () => {
  test('a switch has a native accessibility label', async () => {
    await renderInviteForm();

    expect(screen.getByLabelText('Activate now')).toHaveProp('accessibilityLabel', 'Activate now');
  });

  test('a required field says so before its hint', async () => {
    await renderInviteForm();

    expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(/^Required\. \w/);
  });
});

describe('iOS keyboard', () => {
  /** Opens the keyboard for an input of height 100 at `inputTop`, which leaves a viewport of height 300. */
  function showKeyboard(inputTop) {
    const platformReplacement = jest.replaceProperty(Platform, 'OS', 'ios');
    render(<FormScrollView testID="form" />);
    platformReplacement.restore();
    const input = { measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 320, 100) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
    ScrollView.prototype.scrollTo.mockClear();
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
    DeviceEventEmitter.emit('keyboardDidShow');
  }

  test('scrolls a covered input above the keyboard', () => {
    showKeyboard(400);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 232 });
  });

  test('does not scroll a visible input', () => {
    showKeyboard(50);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe("Android's back button", () => {
  const listeners = new Set();

  // BackHandler calls the newest listener first, and stops at one that returns true.
  const pressBackButton = () => flushUpdates(() => [...listeners].reverse().some((listener) => listener()));

  async function openTimeOffSheet() {
    await renderWorkerApp({ route: { name: 'TimeOff' } });
    await pressButton('Add time off');
  }

  beforeAll(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  test('closes a sheet and stays on its screen', async () => {
    await openTimeOffSheet();

    await pressBackButton();

    expect(screen.getByRole('heading')).toHaveTextContent('Time off');
  });

  test('asks before closing an edited sheet', async () => {
    await openTimeOffSheet();
    await flushUpdates(() => fireEvent.changeText(screen.getByLabelText('Note'), 'Exams'));

    await pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('asks before leaving an edited form', async () => {
    await renderInviteForm();
    await flushUpdates(() => fireEvent.changeText(screen.getByLabelText('Email'), 'sam@'));

    await pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

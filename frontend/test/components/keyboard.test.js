import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { Button } from '../../src/components/Button';
import { TextInputBox } from '../../src/components/inputs/TextInputBox';
import { InputScrollView } from '../../src/components/InputScrollView';
import { Sheet } from '../../src/components/Sheet';
import { DeviceContext } from '../../src/contexts/device';
import '../../src/i18n';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { createTestDevice } from '../app/testDevice';

const PORTRAIT_KEYBOARD_TOP = 500;
const LANDSCAPE_KEYBOARD_TOP = 180;

function emitKeyboardEvents(action, screenY) {
  act(() => {
    DeviceEventEmitter.emit(`keyboardWill${action}`, { endCoordinates: { screenY } });
    DeviceEventEmitter.emit(`keyboardDid${action}`, { endCoordinates: { screenY } });
  });
}

const showKeyboard = (top = PORTRAIT_KEYBOARD_TOP) => emitKeyboardEvents('Show', top);
const hideKeyboard = () => emitKeyboardEvents('Hide');

jest.setTimeout(120_000);
afterEach(hideKeyboard);

describe('InputScrollView', () => {
  const { scrollTo, getNativeScrollRef } = ScrollView.prototype;

  const listScrollOffsets = () => scrollTo.mock.calls.map(([{ y }]) => y);
  const emitEvent = (name, nativeEvent) => fireEvent(screen.root, name, { nativeEvent });
  const setViewportHeight = (height) => emitEvent('layout', { layout: { height } });

  function setFocusedInput({ top, height }) {
    const measureLayout = (_container, onSuccess) => onSuccess(0, top, 300, height);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  }

  beforeEach(() => {
    scrollTo.mockClear();
    getNativeScrollRef.mockReturnValue({});
    render(<InputScrollView />);
    setViewportHeight(700);
  });

  test('scrolls to an input that the keyboard pushes out of view', () => {
    setFocusedInput({ top: 500, height: 50 });
    showKeyboard();
    setViewportHeight(300);
    expect(listScrollOffsets()).toEqual([282]);
  });

  test('scrolls to an input that gets the focus while it is out of view', () => {
    setFocusedInput({ top: 1000, height: 50 });
    showKeyboard();
    setViewportHeight(300);
    expect(listScrollOffsets().at(-1)).toBe(782);
  });

  test('does not scroll for an input that stays visible', () => {
    setFocusedInput({ top: 100, height: 50 });
    showKeyboard();
    setViewportHeight(300);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('follows a multiline input as it grows', () => {
    setFocusedInput({ top: 600, height: 50 });
    showKeyboard();
    setFocusedInput({ top: 600, height: 150 });
    emitEvent('contentSizeChange');
    expect(listScrollOffsets()).toEqual([82]);
  });

  test('does not return to an input that the user has scrolled away from', () => {
    setFocusedInput({ top: 100, height: 50 });
    showKeyboard();
    emitEvent('scroll', { contentOffset: { y: 400 } });
    emitEvent('contentSizeChange');
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('a sheet with an input', () => {
  const querySaveButton = () => screen.queryByRole('button', { name: 'Save' });

  beforeEach(() =>
    renderAsync(
      <DeviceContext value={createTestDevice()}>
        <ThemeProvider dark={false} textScale={1}>
          <Sheet
            visible
            title="Skip"
            onClose={jest.fn()}
            footer={<Button label="Save" onPress={jest.fn()} />}
          >
            <TextInputBox multiline numberOfLines={8} label="Note" value="" onChange={jest.fn()} />
          </Sheet>
        </ThemeProvider>
      </DeviceContext>,
    ),
  );

  test('keeps its footer above a portrait keyboard', () => {
    showKeyboard(PORTRAIT_KEYBOARD_TOP);
    expect(querySaveButton()).toBeOnTheScreen();
  });

  test('hides its footer only while a landscape keyboard is visible', () => {
    showKeyboard(LANDSCAPE_KEYBOARD_TOP);
    expect(querySaveButton()).not.toBeOnTheScreen();
    hideKeyboard();
    expect(querySaveButton()).toBeOnTheScreen();
  });

  test('caps a multiline input to fit above the keyboard', () => {
    showKeyboard(PORTRAIT_KEYBOARD_TOP);
    expect(screen.getByLabelText('Note')).toHaveStyle({ minHeight: 200, maxHeight: 200 });
  });
});

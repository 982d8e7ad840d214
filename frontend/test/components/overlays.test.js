import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../src/components/Button';
import { ConfirmProvider, useConfirm } from '../../src/components/ConfirmProvider';
import { TextInputBox } from '../../src/components/inputs/TextInputBox';
import { Sheet } from '../../src/components/Sheet';
import { DeviceContext } from '../../src/contexts/device';
import '../../src/i18n';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { createTestDevice } from '../app/testDevice';

const Stack = createNativeStackNavigator();
const answered = jest.fn();
const question = { title: 'Delete it?', choices: [{ value: 'delete', label: 'Delete' }] };

function SheetContent() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { field } = useController({ name: 'reason' });
  return (
    <>
      <TextInputBox label="Reason" value={field.value} onChange={field.onChange} />
      <Button label="Ask" onPress={() => confirm(question).then(answered)} />
      <Button label="Onward" onPress={() => navigation.navigate('Second')} />
    </>
  );
}

function First() {
  const [open, setOpen] = useState(false);
  const form = useForm({ defaultValues: { reason: 'Asleep' } });
  return (
    <FormProvider {...form}>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title="Task">
        <SheetContent />
      </Sheet>
    </FormProvider>
  );
}

const Second = ({ navigation }) => <Button label="Return" onPress={navigation.goBack} />;

const reachable = () => screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const IN_SHEET = ['Close', 'Ask', 'Onward'];

async function openSheet() {
  render(
    <DeviceContext value={createTestDevice()}>
      <ThemeProvider dark={false} textScale={1}>
        <ConfirmProvider>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="First" component={First} />
              <Stack.Screen name="Second" component={Second} />
            </Stack.Navigator>
          </NavigationContainer>
        </ConfirmProvider>
      </ThemeProvider>
    </DeviceContext>,
  );
  await press('Open');
}

// With a cold cache, the first render compiles much of React Native.
jest.setTimeout(120_000);
afterEach(() => answered.mockClear());

test('only the topmost overlay can be reached', async () => {
  await openSheet();
  expect(reachable()).toEqual(IN_SHEET);
  await press('Ask');
  expect(reachable()).toEqual(['Delete', 'Cancel']);
  await press('Delete');
  expect(answered.mock.calls).toEqual([['delete']]);
  await press('Close');
  expect(reachable()).toEqual(['Open']);
});

test('a sheet steps aside for another screen, and comes back with what its form held', async () => {
  await openSheet();
  fireEvent.changeText(screen.getByDisplayValue('Asleep'), 'Out');
  await press('Onward');
  expect(reachable()).toEqual(['Return']);
  await press('Return');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Out');
});

test("Android's back button closes one overlay at a time", async () => {
  const listeners = [];
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const backHandler = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const goBack = () => act(async () => listeners.some((listener) => listener()));

  await openSheet();
  await press('Ask');
  await goBack();
  expect(answered.mock.calls).toEqual([[null]]);
  expect(reachable()).toEqual(IN_SHEET);
  await goBack();
  expect(reachable()).toEqual(['Open']);

  platform.restore();
  backHandler.mockRestore();
});

import * as Synthesizer from 'expo-speech';
import { speech } from '../../src/services/device/phone/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

test('a long day is read whole, in parts that Android accepts and with no word cut', async () => {
  const day = 'Morgenmad klokken otte. '.repeat(500);
  const spoken = speech.speak(day, 'da-DK');
  const parts = Synthesizer.speak.mock.calls.map(([part]) => part);
  expect(parts.join('')).toBe(day);
  expect(parts.filter((part) => part.length > 4_000 || !part.endsWith(' '))).toEqual([]);
  Synthesizer.speak.mock.lastCall[1].onDone();
  await spoken;
});

test('a new text ends the last, even when the synthesizer never reports on it', async () => {
  const first = speech.speak('Bad', 'da-DK');
  speech.speak('Morgenmad', 'da-DK');
  await expect(first).resolves.toBeUndefined();
});

import { api } from '@dagsro/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityScreen } from '../../src/screens/activities/ActivityScreen';
import { ChatScreen } from '../../src/screens/groups/ChatScreen';
import { buildQueryKey } from '../../src/services/api/queryKeys';
import { getMessagesKey } from '../../src/services/chat/messageCache';
import { createSignedInApp } from './signedInApp';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.useFakeTimers();

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('deleting the item that a screen shows', () => {
  const ACTIVITY = {
    id: crypto.randomUUID(),
    serviceId: 'home',
    title: 'Choir',
    picture: 'singing',
    description: null,
    place: null,
    capacity: null,
    signupCount: 0,
    date: '2027-01-09',
    startsAt: '2027-01-09T13:00:00Z',
    endsAt: '2027-01-09T14:00:00Z',
  };

  async function startDeletion() {
    const { queryClient, requests, renderScreen } = createSignedInApp();
    const params = { id: ACTIVITY.id };
    queryClient.setQueryData(buildQueryKey(api.activities.get, params), ACTIVITY);
    const navigation = await renderScreen(<ActivityScreen route={{ params }} />);
    await pressButton(/Choir/);
    await pressButton('Delete');
    await pressButton('Delete');

    async function completeDeletion() {
      requests[0].resolve({});
      await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    }
    return { navigation, completeDeletion };
  }

  test('closes that screen', async () => {
    const { navigation, completeDeletion } = await startDeletion();
    await completeDeletion();
    expect(navigation.getCurrentRoute().name).toBe('List');
  });

  test('closes no other screen if the user has gone back before the response', async () => {
    const { navigation, completeDeletion } = await startDeletion();
    await pressButton('Back');
    await completeDeletion();
    expect(navigation.getCurrentRoute().name).toBe('List');
  });
});

describe('leaving a chat', () => {
  const GROUP = { id: 'group', serviceId: 'home', name: 'Film club', kind: 'community', members: [] };
  const MESSAGE = {
    id: 'message',
    sequence: 1,
    senderId: 'jonas',
    senderName: 'Jonas Lind',
    body: 'Something with dogs',
    mediaPath: null,
    createdAt: '2027-01-08T10:00:00Z',
  };

  async function openChat() {
    const { queryClient, device, renderScreen } = createSignedInApp();
    queryClient.setQueryData(buildQueryKey(api.groups.get, { id: GROUP.id }), GROUP);
    queryClient.setQueryData(getMessagesKey(GROUP.id), { items: [MESSAGE], next: null, syncedThrough: 1 });
    device.pickers.fromLibrary = async () => [{ name: 'dog.jpg', kind: 'image', size: 1, part: 'content' }];
    device.speech.stop = jest.fn();
    const navigation = await renderScreen(<ChatScreen route={{ params: { groupId: GROUP.id } }} />);
    return { device, navigation };
  }

  test('asks before it discards a photo that is still uploading', async () => {
    const { navigation } = await openChat();
    await pressButton(/^Add .*photo/);
    await pressButton(/^Choose .*photo/);
    await pressButton('Back');
    expect(screen.getByText('1 file has not been added')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Subject');
  });

  test('stops reading a message aloud', async () => {
    const { device } = await openChat();
    await pressButton(/Something with dogs/);
    await pressButton('Read aloud');
    await pressButton('Back');
    expect(device.speech.stop).toHaveBeenCalled();
  });
});

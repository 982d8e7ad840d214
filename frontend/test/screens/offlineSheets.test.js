import { api } from '@dagsro/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MealParticipantsScreen } from '../../src/screens/meals/MealParticipantsScreen';
import { AssigneeSheet } from '../../src/screens/overview/task/AssigneeSheet';
import { ReassignSheet } from '../../src/screens/overview/task/ReassignSheet';
import { buildQueryKey } from '../../src/services/api/queryKeys';
import { reachabilityChanged } from '../../src/store/connection';
import { createSignedInApp } from './signedInApp';

jest.useFakeTimers();

const TASK = { id: 'task', serviceId: 'home', title: 'Pack lunch', date: '2027-01-08', assigneeUserId: null };
const PEOPLE = [
  { id: 'ali', displayName: 'Ali Karim', role: 'staff' },
  { id: 'jonas', displayName: 'Jonas Lind', role: 'citizen' },
];

let app;
beforeEach(() => {
  app = createSignedInApp();
  app.queryClient.setQueryData(buildQueryKey(api.profiles.people, { serviceId: 'home' }, 'allPages'), PEOPLE);
});

const goOffline = () => act(() => app.store.dispatch(reachabilityChanged(false)));

describe('going offline disables an open sheet that', () => {
  test('takes a task', async () => {
    await app.renderScreen(<AssigneeSheet task={TASK} />);
    goOffline();
    expect(screen.getByRole('button', { name: 'Take' })).toBeDisabled();
  });

  test('reassigns a task', async () => {
    await app.renderScreen(<ReassignSheet serviceId="home" date={TASK.date} />);
    goOffline();
    expect(screen.getByRole('button', { name: 'Ali Karim' })).toBeDisabled();
  });

  test('signs citizens up', async () => {
    app.queryClient.setQueryData(buildQueryKey(api.meals.listSignups, { id: 'meal' }, 'allPages'), []);
    await app.renderScreen(<MealParticipantsScreen route={{ params: { id: 'meal', serviceId: 'home' } }} />);
    fireEvent.press(screen.getByRole('button', { name: /citizen/ }));
    goOffline();
    expect(screen.getByRole('button', { name: 'Jonas Lind' })).toBeDisabled();
  });
});

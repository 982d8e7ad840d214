import { act, screen } from '@testing-library/react-native';
import { i18n } from '../../src/i18n';
import { HandoverItemRow } from '../../src/screens/handover/HandoverItemRow';
import { createSignedInApp } from './signedInApp';

jest.useFakeTimers();

test("the handover's memoised plan change row follows a change of language", async () => {
  const before = { title: 'Bowling', picture: 'bowling', date: '2027-01-08', startsAt: null };
  const item = { kind: 'planChange', change: { kind: 'cancelled', reach: 'item', before, after: null } };
  await createSignedInApp().renderScreen(<HandoverItemRow item={item} timeZone="Europe/Copenhagen" />);

  await act(() => i18n.changeLanguage('da'));

  expect(screen.getByText('Bowling er aflyst')).toBeOnTheScreen();
});

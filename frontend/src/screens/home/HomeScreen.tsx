import { useMeQuery } from '../../hooks/useMeQuery';
import { useDayRole } from '../../hooks/useServices';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import { HomeNowAndNext } from '../myDay/HomeNowAndNext';
import { HomeTaskCounts } from '../overview/HomeTaskCounts';
import { PersonalCard } from './PersonalCard';
import { ToolGrid } from './ToolGrid';

export function HomeScreen() {
  const isStaff = useDayRole() === 'staff';
  return (
    <ScrollScreen title={null} query={useMeQuery()}>
      <PersonalCard />
      <HomeNowAndNext />
      {isStaff && <HomeTaskCounts />}
      <ToolGrid />
    </ScrollScreen>
  );
}

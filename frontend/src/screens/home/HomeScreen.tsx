import { useMeQuery } from '../../hooks/useMeQuery';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import { HomeNowAndNext } from '../myDay/HomeNowAndNext';
import { PersonalCard } from './PersonalCard';
import { ToolGrid } from './ToolGrid';

export function HomeScreen() {
  return (
    <ScrollScreen title={null} query={useMeQuery()}>
      <PersonalCard />
      <HomeNowAndNext />
      <ToolGrid />
    </ScrollScreen>
  );
}

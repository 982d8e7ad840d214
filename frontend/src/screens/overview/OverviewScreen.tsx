import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TickBox } from '../../components/TickBox';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useToday } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useTimeZoneLookup } from '../../hooks/useServices';
import { useTaskTicks } from '../../hooks/useTaskTicks';
import { QueryScreen } from '../../layouts/ScrollScreen';
import { ServiceSwitch } from '../home/ServiceSwitch';
import { AddButton } from './AddButton';
import { CitizenPicker } from './CitizenPicker';

/** The staff's My day tab. */
export function OverviewScreen() {
  const { t } = useTranslation();
  const date = useToday(useTimeZoneLookup()());
  const offline = useOffline();
  const { setStatus } = useTaskTicks();
  return (
    <QueryScreen
      title={t('overview.title')}
      subtitle={<ServiceSwitch />}
      query={useApiQuery(api.overview.get, { date })}
      actions={<CitizenPicker date={date} />}
      floating={<AddButton date={date} />}
    >
      {({ tasks }) =>
        tasks.map((task) => (
          <Card key={task.id} padded={false}>
            <ListRow
              title={task.title}
              trailing={
                <TickBox
                  label={task.title}
                  disabled={offline}
                  checked={task.status === 'done'}
                  onChange={(done) => setStatus(task, { status: done ? 'done' : 'open' })}
                />
              }
            />
          </Card>
        ))
      }
    </QueryScreen>
  );
}

// The repeating appointments and tasks of the sample citizens.
import { WEEKDAYS, type PictureKey, type Weekday } from '@dagsro/contract';
import { WORKDAYS, type PersonKey, type SampleService } from './people';

export interface SampleSeries {
  service: SampleService;
  citizens: PersonKey[];
  weekdays: readonly Weekday[];
  title: string;
  picture: PictureKey;
}

interface SampleAppointment extends SampleSeries {
  times: [startTime: string, endTime: string];
  companion?: PersonKey;
  place?: string;
  note?: string;
  staffNote?: string;
}

interface SampleTask extends SampleSeries {
  dueTime?: string;
  instructions?: string;
  steps?: [title: string, picture: PictureKey][];
}

const COMMUTERS: PersonKey[] = ['jonas', 'lone', 'yasmin', 'freja'];

function defineSeries(service: SampleService) {
  return (
    title: string,
    picture: PictureKey,
    citizens: PersonKey[],
    weekdays: readonly Weekday[] = WEEKDAYS,
  ) => ({
    service,
    title,
    picture,
    citizens,
    weekdays,
  });
}
const defineHomeSeries = defineSeries('home');
const defineWorkshopSeries = defineSeries('workshop');

export const APPOINTMENT_SERIES: SampleAppointment[] = [
  { ...defineHomeSeries('Sleep', 'sleep', ['jonas', 'lone', 'erik', 'aase']), times: ['22:00', '07:00'] },
  {
    ...defineHomeSeries('Shower', 'shower', ['jonas']),
    times: ['08:00', '08:30'],
    companion: 'mette',
    staffNote: 'Let Jonas set the water temperature himself.',
  },
  {
    ...defineHomeSeries('Bus to work', 'minibus', COMMUTERS, WORKDAYS),
    times: ['08:30', '09:00'],
    place: 'Front door',
  },
  {
    ...defineWorkshopSeries('Kitchen team', 'baking', ['jonas', 'yasmin', 'oscar', 'ida'], WORKDAYS),
    times: ['09:00', '13:00'],
  },
  {
    ...defineWorkshopSeries('Garden team', 'garden', ['lone', 'freja', 'malik', 'nanna'], WORKDAYS),
    times: ['09:00', '14:00'],
    place: 'The greenhouse',
  },
  {
    ...defineHomeSeries('Walk', 'walk', ['erik']),
    times: ['10:30', '11:15'],
    companion: 'thomas',
    place: 'The lake',
  },
  {
    ...defineHomeSeries('Physio', 'physio', ['aase'], ['MO', 'TH']),
    times: ['13:00', '13:45'],
    companion: 'thomas',
  },
  {
    ...defineHomeSeries('Knitting', 'knitting', ['aase'], ['TU', 'WE', 'FR', 'SU']),
    times: ['10:00', '11:30'],
  },
  {
    ...defineHomeSeries('Woodwork', 'woodwork', ['soren'], ['MO', 'WE', 'FR']),
    times: ['09:30', '11:30'],
    place: 'The shed',
  },
  { ...defineHomeSeries('Library', 'library', ['soren'], ['TU', 'TH', 'SA']), times: ['10:00', '11:00'] },
  {
    ...defineHomeSeries('Work', 'work', ['bo'], WORKDAYS),
    times: ['10:00', '14:00'],
    place: 'The supermarket',
  },
  {
    ...defineHomeSeries('Listen to music', 'listen', ['lone']),
    times: ['15:00', '16:00'],
    place: 'Your room',
  },
  {
    ...defineHomeSeries('Riding', 'riding', ['lone'], ['TU', 'FR']),
    times: ['16:15', '17:15'],
    companion: 'ali',
    place: 'The stables',
    note: 'Bring your boots.',
  },
  {
    ...defineHomeSeries('Football', 'football', ['jonas', 'bo'], ['TU', 'TH']),
    times: ['18:45', '19:45'],
    place: 'Sports hall',
  },
  { ...defineHomeSeries('TV', 'tv', ['jonas', 'lone']), times: ['20:00', '21:15'], place: 'Living room' },
  {
    ...defineHomeSeries('Shopping', 'shopping', ['jonas', 'lone'], ['SA']),
    times: ['10:00', '11:30'],
    companion: 'mette',
    note: 'Bring your wallet.',
  },
  { ...defineHomeSeries('Mum visits', 'mother', ['jonas'], ['SU']), times: ['10:00', '11:45'] },
  { ...defineHomeSeries('Dad visits', 'father', ['lone'], ['SU']), times: ['13:00', '14:30'] },
];

export const TASK_SERIES: SampleTask[] = [
  {
    ...defineHomeSeries('Morning routine', 'morning', ['jonas', 'lone', 'yasmin']),
    dueTime: '07:00',
    steps: [
      ['Go to the toilet', 'toilet'],
      ['Brush teeth', 'brushTeeth'],
      ['Find clothes', 'getDressed'],
      ['Pack your bag', 'bag'],
    ],
  },
  {
    ...defineHomeSeries('Evening routine', 'evening', ['jonas', 'lone']),
    dueTime: '21:30',
    steps: [
      ['Wash your face', 'wash'],
      ['Brush teeth', 'brushTeeth'],
      ['Charge your phone', 'charge'],
    ],
  },
  defineHomeSeries('Make the bed', 'makeBed', ['jonas', 'soren']),
  {
    ...defineHomeSeries('Water the plants', 'plants', ['jonas', 'lone', 'aase'], ['MO', 'WE', 'FR']),
    instructions: 'One cup for each pot.',
  },
  { ...defineHomeSeries('Set the table', 'setTable', ['erik']), dueTime: '17:15' },
  {
    ...defineHomeSeries('Clean the flat', 'cleaning', ['bo', 'freja'], ['WE', 'SA']),
    steps: [
      ['Wash up', 'dishes'],
      ['Wipe the table', 'wipe'],
      ['Mop the floor', 'mop'],
      ['Take out the rubbish', 'rubbish'],
    ],
  },
  {
    ...defineWorkshopSeries('Get ready to bake', 'washHands', ['oscar', 'ida'], WORKDAYS),
    dueTime: '08:45',
    steps: [
      ['Hang up your coat', 'coat'],
      ['Change shoes', 'shoes'],
      ['Wash hands', 'washHands'],
    ],
  },
  {
    ...defineWorkshopSeries('Put the gloves away', 'gloves', ['malik', 'nanna'], WORKDAYS),
    dueTime: '13:45',
  },
];

// The sample services' daily staff and house tasks.
import type { PictureKey, SkipReason } from '@dagsro/contract';
import type { DepartmentKey, PersonKey } from './people';

export interface SampleTask {
  title: string;
  picture: PictureKey;
  /** A department, or the service itself for a whole-service task. */
  unit: DepartmentKey | 'home' | 'workshop';
  dueTime?: string;
  citizen?: PersonKey;
  assignee?: PersonKey;
  important?: boolean;
  instructions?: string;
  steps?: string[];
}

export interface Routine extends SampleTask {
  /** Closes the occurrences whose time has passed. */
  closedBy: PersonKey;
  /** Offsets from today of the occurrences that stay open, and so become overdue or missed. */
  openOffsets?: number[];
  /** Yesterday's and today's occurrences are skipped for this reason. */
  skipReason?: SkipReason;
}

export const ROUTINES: Routine[] = [
  {
    title: 'Pack lunch',
    picture: 'packedLunch',
    unit: 'ground',
    dueTime: '07:45',
    citizen: 'lone',
    important: true,
    instructions: 'No nuts: Lone is allergic. Use the green lunch box, and let her put the fruit in herself.',
    closedBy: 'mette',
    openOffsets: [0],
  },
  {
    title: 'Help with the shower',
    picture: 'shower',
    unit: 'ground',
    dueTime: '08:00',
    citizen: 'jonas',
    assignee: 'mette',
    instructions: 'Jonas washes himself. Stay outside the curtain and say each step aloud.',
    steps: ['Warm the bathroom', 'Check the water temperature', 'Help rinse his hair'],
    closedBy: 'mette',
  },
  {
    title: 'Check fridge temperature',
    picture: 'temperature',
    unit: 'ground',
    instructions: 'It must be 5 °C or lower. Write the reading on the sheet on the door.',
    closedBy: 'ali',
    openOffsets: [-2, -1, 0],
  },
  {
    title: 'Charge the hearing aids',
    picture: 'hearing',
    unit: 'ground',
    dueTime: '21:30',
    citizen: 'soren',
    closedBy: 'ali',
  },
  {
    title: 'Wake gently',
    picture: 'wakeUp',
    unit: 'first',
    dueTime: '07:30',
    citizen: 'erik',
    assignee: 'thomas',
    closedBy: 'thomas',
  },
  {
    title: 'Morning walk',
    picture: 'walk',
    unit: 'first',
    dueTime: '10:30',
    citizen: 'erik',
    assignee: 'thomas',
    closedBy: 'thomas',
    skipReason: 'declined',
  },
  {
    title: 'Help to bed',
    picture: 'sleep',
    unit: 'first',
    dueTime: '21:00',
    citizen: 'aase',
    instructions: 'Always two staff for the lift. Tell Åse before you move her.',
    steps: [
      'Fetch the lift',
      'Take off the support stockings',
      'Charge the wheelchair',
      'Leave the night light on',
    ],
    closedBy: 'ali',
  },
  {
    title: 'Evening check-in',
    picture: 'talk',
    unit: 'flats',
    dueTime: '20:00',
    citizen: 'bo',
    assignee: 'ali',
    closedBy: 'ali',
  },
  {
    title: 'Go through tomorrow',
    picture: 'talk',
    unit: 'flats',
    dueTime: '20:30',
    citizen: 'freja',
    assignee: 'ali',
    closedBy: 'ali',
  },
  {
    title: 'Night round',
    picture: 'evening',
    unit: 'home',
    dueTime: '02:30',
    assignee: 'sofie',
    steps: ['Check the outer doors', 'Look in on Erik and Åse', 'Check that the cooker is off'],
    closedBy: 'sofie',
  },
  {
    title: 'Meet the bus',
    picture: 'bus',
    unit: 'kitchen',
    dueTime: '09:00',
    assignee: 'karen',
    closedBy: 'karen',
  },
  { title: 'Count lunch sign-ups', picture: 'lunch', unit: 'kitchen', dueTime: '10:00', closedBy: 'karen' },
  { title: 'Wash the aprons', picture: 'laundry', unit: 'kitchen', closedBy: 'karen', openOffsets: [0] },
  {
    title: 'Water the greenhouse',
    picture: 'plants',
    unit: 'garden',
    dueTime: '08:30',
    closedBy: 'karen',
    skipReason: 'notNeeded',
  },
  {
    title: 'Lock the tool shed',
    picture: 'garden',
    unit: 'garden',
    dueTime: '14:45',
    important: true,
    closedBy: 'karen',
    openOffsets: [-2],
  },
];

/** One-off tasks, by their date's offset from today. */
export const ONE_OFF_TASKS: (SampleTask & { dayOffset: number })[] = [
  {
    dayOffset: -1,
    title: 'Order groceries',
    picture: 'shopping',
    unit: 'ground',
    assignee: 'ali',
    instructions: 'The list is on the fridge. Remember lactose-free milk for Søren.',
  },
  {
    dayOffset: 0,
    title: 'Call about new glasses',
    picture: 'glasses',
    unit: 'ground',
    citizen: 'jonas',
    assignee: 'mette',
  },
  { dayOffset: 0, title: 'Book a wheelchair taxi', picture: 'taxi', unit: 'first', citizen: 'aase' },
  { dayOffset: 0, title: 'Air the flat', picture: 'home', unit: 'flats', citizen: 'bo' },
  {
    dayOffset: 0,
    title: 'Go through the budget',
    picture: 'money',
    unit: 'flats',
    dueTime: '19:30',
    citizen: 'freja',
    assignee: 'mette',
  },
  { dayOffset: 0, title: 'Order flour and yeast', picture: 'baking', unit: 'kitchen', assignee: 'mette' },
  { dayOffset: 0, title: 'Find larger work gloves', picture: 'gloves', unit: 'garden', citizen: 'malik' },
  {
    dayOffset: 1,
    title: 'Test the smoke alarms',
    picture: 'task',
    unit: 'home',
    dueTime: '11:00',
    important: true,
  },
  { dayOffset: 3, title: 'Refuel the minibus', picture: 'minibus', unit: 'workshop' },
];

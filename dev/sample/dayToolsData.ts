// The weekly menus, activities, shifts and bookings of the sample services.
import { type Allergen, type api, type InputOf, type PictureKey, type Weekday } from '@dagsro/contract';
import { WORKDAYS, type DepartmentKey, type PersonKey, type SampleService } from './people';

type Dish = [name: string, picture: PictureKey, description: string, allergens: Allergen[]];

interface SampleMenu {
  service: SampleService;
  servingTime: string;
  deadlineTime: string;
  participants: PersonKey[];
  dishes: Partial<Record<Weekday, Dish>>;
}

export const MENUS: SampleMenu[] = [
  {
    service: 'home',
    servingTime: '12:00',
    deadlineTime: '09:00',
    participants: ['soren', 'erik', 'aase', 'thomas'],
    dishes: {
      MO: ['Egg sandwiches', 'bread', 'On rye bread, with tomato and cress.', ['gluten', 'eggs']],
      TU: ['Tomato soup', 'lunch', 'With a warm roll.', ['gluten', 'celery']],
      WE: ['Fish cakes', 'fish', 'With rye bread and remoulade.', ['gluten', 'eggs', 'fish', 'mustard']],
      TH: ['Chicken salad', 'salad', 'With apple and sweetcorn.', ['eggs', 'mustard']],
      FR: ['Omelette', 'breakfast', 'With potatoes and chives.', ['eggs', 'milk']],
      SA: ['Open sandwiches', 'bread', 'Choose your own toppings.', ['gluten', 'eggs', 'fish']],
      SU: ['Pancakes', 'breakfast', 'With berries and yoghurt.', ['gluten', 'eggs', 'milk']],
    },
  },
  {
    service: 'home',
    servingTime: '17:45',
    deadlineTime: '14:00',
    participants: ['jonas', 'lone', 'soren', 'erik', 'aase', 'ali'],
    dishes: {
      MO: ['Meatballs', 'dinner', 'With potatoes and gravy.', ['gluten', 'eggs', 'milk']],
      TU: ['Baked salmon', 'fish', 'With rice and broccoli.', ['fish']],
      WE: ['Lasagne', 'pasta', 'With a green salad.', ['gluten', 'milk', 'celery']],
      TH: ['Chicken curry', 'chicken', 'Mild, with rice and banana.', ['milk', 'mustard']],
      FR: ['Pizza', 'pizza', 'We put the toppings on together.', ['gluten', 'milk']],
      SA: ['Burgers', 'burger', 'With potato wedges.', ['gluten', 'milk', 'sesame']],
      SU: ['Roast chicken', 'chicken', 'With potatoes and cucumber salad.', []],
    },
  },
  {
    service: 'workshop',
    servingTime: '11:30',
    deadlineTime: '09:30',
    participants: ['oscar', 'ida', 'malik', 'karen'],
    dishes: {
      MO: ['Leek soup', 'lunch', 'With leeks from the garden.', ['milk', 'celery']],
      TU: ['Pasta salad', 'pasta', 'With peas and pesto.', ['gluten', 'milk', 'nuts']],
      WE: ['Cheese rolls', 'bread', 'Baked by the kitchen team.', ['gluten', 'milk']],
      TH: ['Baked potatoes', 'vegetables', 'With herb butter.', ['milk']],
      FR: ['Salad bar', 'salad', 'With eggs and tuna on the side.', ['eggs', 'fish']],
    },
  },
];

interface SampleActivity extends Omit<InputOf<typeof api.activities.create>, 'id' | 'serviceId' | 'date'> {
  service: SampleService;
  weekdays: Weekday[];
  participants: PersonKey[];
}

export const ACTIVITIES: SampleActivity[] = [
  {
    service: 'home',
    weekdays: ['MO', 'TH'],
    title: 'Board games',
    picture: 'boardGame',
    startTime: '18:45',
    endTime: '19:45',
    place: 'Living room',
    capacity: 6,
    participants: ['lone', 'soren', 'yasmin'],
  },
  {
    service: 'home',
    weekdays: ['WE'],
    title: 'Baking club',
    picture: 'baking',
    startTime: '18:30',
    endTime: '19:45',
    place: 'The kitchen',
    description: 'We bake rolls for tomorrow’s breakfast.',
    capacity: 2,
    participants: ['yasmin', 'freja'],
  },
  {
    service: 'home',
    weekdays: ['FR'],
    title: 'Friday disco',
    picture: 'dance',
    startTime: '18:45',
    endTime: '19:45',
    place: 'The hall',
    description: 'Choose a song for the playlist. The quiet room is open too.',
    participants: ['jonas', 'lone', 'bo', 'freja', 'ali'],
  },
  {
    service: 'home',
    weekdays: ['SA'],
    title: 'Forest walk',
    picture: 'forest',
    startTime: '13:00',
    endTime: '14:45',
    place: 'Meet at the front door',
    description: 'We take the minibus and bring cocoa. The path suits wheelchairs.',
    capacity: 7,
    deadlineTime: '10:00',
    participants: ['lone', 'erik', 'thomas'],
  },
  {
    service: 'workshop',
    weekdays: ['TU', 'TH'],
    title: 'Choir',
    picture: 'singing',
    startTime: '14:00',
    endTime: '14:45',
    place: 'The canteen',
    capacity: 12,
    participants: ['lone', 'oscar', 'nanna'],
  },
];

interface SampleShift {
  service: SampleService;
  staff: PersonKey;
  times: [startTime: string, endTime: string];
  department?: DepartmentKey;
  /** Defaults to every day. */
  weekdays?: Weekday[];
}

export const SHIFTS: SampleShift[] = [
  { service: 'home', staff: 'mette', times: ['07:00', '15:00'], department: 'ground' },
  { service: 'home', staff: 'thomas', times: ['07:00', '15:00'], department: 'first' },
  { service: 'home', staff: 'ali', times: ['15:00', '23:00'] },
  { service: 'home', staff: 'viktor', times: ['15:00', '22:00'], department: 'first' },
  { service: 'home', staff: 'sofie', times: ['23:00', '07:00'] },
  { service: 'workshop', staff: 'karen', times: ['08:00', '15:30'], weekdays: WORKDAYS },
];

interface SampleResource extends Omit<InputOf<typeof api.resources.create>, 'id' | 'serviceId'> {
  service: SampleService;
  bookings: Partial<Record<Weekday, [holder: PersonKey, startTime: string]>>;
}

export const RESOURCES: SampleResource[] = [
  {
    service: 'home',
    name: 'Laundry',
    picture: 'laundry',
    slotMinutes: 60,
    openFrom: '07:00',
    openTo: '22:00',
    maxPerUserPerWeek: 2,
    bookings: {
      MO: ['jonas', '19:00'],
      TU: ['soren', '14:00'],
      WE: ['lone', '19:00'],
      TH: ['freja', '16:00'],
      FR: ['yasmin', '20:00'],
      SA: ['bo', '10:00'],
      SU: ['freja', '11:00'],
    },
  },
  {
    service: 'home',
    name: 'Game console',
    picture: 'gaming',
    slotMinutes: 30,
    openFrom: '15:00',
    openTo: '22:00',
    maxPerUserPerWeek: 5,
    bookings: { TU: ['bo', '20:30'], WE: ['jonas', '19:00'], FR: ['soren', '21:00'], SU: ['jonas', '19:00'] },
  },
  {
    service: 'workshop',
    name: 'Quiet room',
    picture: 'rest',
    slotMinutes: 30,
    openFrom: '09:00',
    openTo: '15:00',
    maxPerUserPerWeek: 10,
    bookings: { MO: ['oscar', '13:00'], TH: ['ida', '13:30'] },
  },
];

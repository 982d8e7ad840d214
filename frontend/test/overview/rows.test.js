import { alphabetical } from '@dagsro/contract';
import fc from 'fast-check';
import { updatePlacements } from '../../src/screens/overview/model/placements';
import { buildRows } from '../../src/screens/overview/model/rows';
import {
  createAppointment,
  createOverview,
  createOwnTask,
  createTask,
  getIds,
  toInstant,
  USER_ID,
} from './fixtures';

/** Returns a function that builds the rows for successive overviews, as a list that stays open does. */
function createRowBuilder({ countFilter = null, ...options } = {}) {
  let placements = new Map();
  return (fields) => {
    const { overview, entries } = createOverview(fields);
    placements = updatePlacements(placements, entries, countFilter, USER_ID);
    return buildRows(overview, entries, {
      grouping: 'department',
      pickedServiceId: null,
      isFiltering: countFilter !== null,
      toggledIds: [],
      compareNames: alphabetical('da'),
      ownDepartmentIds: [],
      placements,
      ...options,
    });
  };
}

const getRowIds = (fields, options) => getIds(createRowBuilder(options)(fields));
const getTaskIds = (rows) => getIds(rows.filter(({ kind }) => kind === 'task'));
const WORKSHOP_TASK = createTask('bus', { serviceId: 'workshop', departmentId: 'kitchen' });

describe('grouping', () => {
  test('by department: services and departments by name, the whole service last', () => {
    const tasks = [
      WORKSHOP_TASK,
      createTask('doors', { departmentId: null }),
      createTask('fridge'),
      createTask('walk', { departmentId: 'first' }),
    ];
    expect(getRowIds({ tasks }).join(' ')).toBe(
      'home home/first walk home/ground fridge home/wholeService doors workshop workshop/kitchen bus',
    );
  });

  test("by department: the user's own departments are first", () => {
    const tasks = [createTask('walk', { departmentId: 'first' }), createTask('fridge')];
    expect(getTaskIds(createRowBuilder({ ownDepartmentIds: ['ground'] })({ tasks }))).toEqual([
      'fridge',
      'walk',
    ]);
  });

  test('by time: collapses appointments that have ended', () => {
    const appointments = [
      createAppointment('bus', { startsAt: toInstant('08:30'), endsAt: toInstant('09:00') }),
    ];
    expect(getRowIds({ appointments }, { grouping: 'time' })).toEqual(['all/morning', 'all/morning/closed']);
  });

  test("by department: omits citizens' appointments and own tasks", () => {
    expect(
      getRowIds({ tasks: [createOwnTask('own')], appointments: [createAppointment('dentist')] }),
    ).toEqual([]);
  });

  test('by time: merges services, and puts the next date of a night shift after the evening', () => {
    const tasks = [
      WORKSHOP_TASK,
      createTask('round', { date: '2027-02-11', dueAt: toInstant('02:30', '2027-02-11') }),
      createOwnTask('teeth', { dueAt: toInstant('21:00') }),
      createTask('groceries', { date: '2027-02-09' }),
    ];
    expect(
      getRowIds({ tasks, appointments: [createAppointment('dentist')] }, { grouping: 'time' }).join(' '),
    ).toBe(
      'all/earlier groceries all/afternoon dentist all/evening teeth all/afterMidnight round all/anyTime bus',
    );
  });

  test('by citizen: keeps a task whose citizen is missing from `people`', () => {
    const tasks = [createTask('keys', { citizenId: 'unknown' })];
    expect(getRowIds({ tasks }, { grouping: 'citizen' })).toEqual(['all/noCitizen', 'keys']);
  });

  test('by citizen: names in Danish order, house tasks last', () => {
    const tasks = [createTask('fridge'), createTask('taxi', { citizenId: 'aase' }), createOwnTask('teeth')];
    expect(getRowIds({ tasks }, { grouping: 'citizen' }).join(' ')).toBe(
      'all/soren teeth all/aase taxi all/noCitizen fridge',
    );
  });
});

describe('services', () => {
  const tasks = [WORKSHOP_TASK, createTask('fridge'), createTask('lunch', { dueAt: toInstant('07:45') })];

  test('the picked service is first, and the others collapse to their counts', () => {
    expect(createRowBuilder({ pickedServiceId: 'workshop' })({ tasks })).toMatchObject([
      { id: 'workshop' },
      { id: 'workshop/kitchen' },
      { id: 'bus' },
      { id: 'home', isExpanded: false, openCount: 2, overdueCount: 1 },
    ]);
  });

  test('a count filter expands a collapsed service that has a match', () => {
    const options = { pickedServiceId: 'workshop', countFilter: 'overdue' };
    expect(getRowIds({ tasks }, options)).toEqual(['home', 'home/ground', 'lunch']);
  });
});

describe('closed tasks', () => {
  const tasks = ['open', 'done', 'skipped', 'cancelled'].map((status) => createTask(status, { status }));

  test('are collapsed when the list opens', () => {
    expect(getTaskIds(createRowBuilder()({ tasks }))).toEqual(['open']);
  });

  test('count as progress, except cancelled ones', () => {
    const group = createRowBuilder()({ tasks }).find(({ kind }) => kind === 'group');
    expect(group).toMatchObject({ closedCount: 2, taskCount: 3 });
  });

  test('a task that a colleague reopens leaves the collapsed section', () => {
    const buildNextRows = createRowBuilder();
    buildNextRows({ tasks: [createTask('fridge', { status: 'done' })] });
    expect(getTaskIds(buildNextRows({ tasks: [createTask('fridge')] }))).toEqual(['fridge']);
  });

  test('a task that is reopened in the expanded section keeps its position', () => {
    const buildNextRows = createRowBuilder({ toggledIds: ['home/ground/closed'] });
    const before = buildNextRows({ tasks: [createTask('fridge', { status: 'done' }), createTask('walk')] });
    const after = buildNextRows({ tasks: [createTask('fridge'), createTask('walk')] });
    expect(getIds(after)).toEqual(getIds(before));
  });
});

test('ticking or taking listed tasks never moves a row', () => {
  const taskArbitrary = fc.record({
    fields: fc.record({
      departmentId: fc.constantFrom('ground', 'first', null),
      citizenId: fc.constantFrom('soren', 'aase', null),
      dueAt: fc.constantFrom(toInstant('08:00'), toInstant('18:00'), null),
    }),
    update: fc.constantFrom({}, { status: 'done' }, { status: 'skipped' }, { assigneeUserId: USER_ID }),
  });
  const optionsArbitrary = fc.record({
    grouping: fc.constantFrom('department', 'time', 'citizen'),
    countFilter: fc.constantFrom(null, 'overdue', 'notTaken'),
  });
  fc.assert(
    fc.property(fc.array(taskArbitrary), optionsArbitrary, (cases, options) => {
      const buildNextRows = createRowBuilder(options);
      const tasks = cases.map(({ fields }, index) => createTask(`task ${index}`, fields));
      const updatedTasks = tasks.map((task, index) => ({ ...task, ...cases[index].update })).reverse();
      const before = buildNextRows({ tasks });
      expect(getIds(buildNextRows({ tasks: updatedTasks }))).toEqual(getIds(before));
    }),
    { seed: 1 },
  );
});

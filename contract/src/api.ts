// Every subject's endpoints. The server mounts these, and the OpenAPI file and the access tests list them.
export { appointmentsApi as appointments } from './endpoints/appointments';
export { authApi as auth } from './endpoints/auth';
export { awayApi as away } from './endpoints/away';
export { handoverApi as handover } from './endpoints/handover';
export { myDayApi as myDay } from './endpoints/myDay';
export { notificationsApi as notifications } from './endpoints/notifications';
export { overviewApi as overview } from './endpoints/overview';
export { planChangesApi as planChanges } from './endpoints/planChanges';
export { preferencesApi as preferences } from './endpoints/preferences';
export { profilesApi as profiles } from './endpoints/profiles';
export { supportNotesApi as supportNotes } from './endpoints/supportNotes';
export { tasksApi as tasks } from './endpoints/tasks';

export const en = {
  overview: {
    title: 'My day',
    addTask: 'Task',
    addAppointment: 'Appointment',
    citizens: 'Citizens',
    openCitizenDay: "Open a citizen's day",
  },
};

export const da: typeof en = {
  overview: {
    title: 'Min dag',
    addTask: 'Opgave',
    addAppointment: 'Aftale',
    citizens: 'Borgere',
    openCitizenDay: 'Åbn en borgers dag',
  },
};

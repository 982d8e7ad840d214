export type BookingRoutes = {
  Booking: { serviceId: string };
  Slots: { resourceId: string; serviceId: string };
  MyBookings: { serviceId: string };
  NewResource: { serviceId: string };
  EditResource: { id: string };
};

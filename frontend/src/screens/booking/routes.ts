export type BookingRoutes = {
  Booking: { serviceId: string };
};

import type { ToolScreens } from '../../navigation/routes';
import { BookingScreen } from './BookingScreen';
import { MyBookingsScreen } from './MyBookingsScreen';
import { EditResourceScreen, NewResourceScreen } from './ResourceForm';
import { SlotsScreen } from './SlotsScreen';

export const booking: ToolScreens = {
  pages: { Booking: BookingScreen, Slots: SlotsScreen, MyBookings: MyBookingsScreen },
  forms: { NewResource: NewResourceScreen, EditResource: EditResourceScreen },
};

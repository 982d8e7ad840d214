import type { ToolScreens } from '../../navigation/routes';
import { AcceptJoinCodeScreen } from './AcceptJoinCodeScreen';
import { AddDeviceServiceScreen } from './AddDeviceServiceScreen';
import { DevicesScreen } from './DevicesScreen';
import { InvitationFormScreen } from './InvitationFormScreen';
import { InvitationsScreen } from './InvitationsScreen';
import { SendJoinCodeScreen } from './SendJoinCodeScreen';

export const invitations: ToolScreens = {
  pages: { Invitations: InvitationsScreen, Devices: DevicesScreen },
  forms: {
    InvitationForm: InvitationFormScreen,
    SendJoinCode: SendJoinCodeScreen,
    AcceptJoinCode: AcceptJoinCodeScreen,
    AddDeviceService: AddDeviceServiceScreen,
  },
};

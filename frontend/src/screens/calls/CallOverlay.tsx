import { useAppSelector } from '../../store';
import { CallScreen } from './CallScreen';
import { IncomingCallSheet } from './IncomingCallSheet';

/** Shows the current call above whichever screen is open. */
export function CallOverlay() {
  const call = useAppSelector((state) => state.call);
  if (!call) return null;
  if (call.phase === 'incoming') return <IncomingCallSheet caller={call.peer} />;
  return <CallScreen call={call} phase={call.phase} />;
}

import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import type { Call, CallPhase } from '../../store/call';
import { makeStyles } from '../../theme/makeStyles';
import { CallEndedView, PermissionDeniedView } from './callMessages';
import { CallModal } from './CallModal';
import { OngoingCallView } from './OngoingCallView';

interface Props {
  call: Call;
  phase: Exclude<CallPhase, 'incoming'>;
}

function PhaseView({ call, phase }: Props) {
  switch (phase) {
    case 'ended':
      return <CallEndedView peer={call.peer} reason={call.endReason} />;
    case 'microphoneDenied':
    case 'cameraDenied':
      return <PermissionDeniedView peer={call.peer} phase={phase} />;
    default:
      return <OngoingCallView call={call} phase={phase} />;
  }
}

export function CallScreen(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CallModal label={t('calls.title', { name: props.call.peer.displayName })} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <PhaseView {...props} />
    </CallModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.stage } }));

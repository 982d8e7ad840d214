import type { Person } from '@dagsro/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/session';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSpeech } from '../../hooks/useSpeech';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';
import { CallButton } from './CallButton';
import { CallModal } from './CallModal';

export function IncomingCallSheet({ caller }: { caller: Person }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const avatarSize = useIsShortWindow() ? 72 : 144;
  const { speakText, stopSpeech } = useSpeech();
  const { callManager } = useSession();
  const title = t('calls.incoming', { name: caller.displayName });
  useAnnouncement(title);
  useEffect(() => stopSpeech, [stopSpeech]);

  return (
    <CallModal label={title} style={[styles.sheet, { marginTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.caller}>
        <Avatar person={caller} size={avatarSize} />
        <Text role="heading" aria-level={2} variant="display" maxScale={1.5} center>
          {title}
        </Text>
        <View style={styles.speakButton}>
          <IconButton
            tone="lilac"
            icon="volume-high"
            label={t('calls.sayName')}
            onPress={() => void speakText(title)}
          />
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        <CallButton
          size="large"
          icon="phone-hangup"
          background="callEnd"
          labelColor="text"
          label={t('calls.decline')}
          onPress={callManager.closeCall}
        />
        <CallButton
          size="large"
          icon="video"
          background="callAccept"
          labelColor="text"
          label={t('calls.accept')}
          onPress={() => callManager.joinCall({ video: true })}
        />
      </View>
    </CallModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  caller: { alignItems: 'center', gap: space.lg, paddingTop: space.xxl, paddingHorizontal: space.lg },
  speakButton: { position: 'absolute', top: space.lg, right: space.lg },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, padding: space.xl },
}));

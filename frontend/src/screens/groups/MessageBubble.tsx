import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Icon, type IconName } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, TARGET } from '../../theme/metrics';

const VARIANT_INKS = {
  received: { body: 'text', status: 'hint' },
  own: { body: 'onPrimary', status: 'onPrimary' },
  pending: { body: 'text', status: 'lilac' },
  failed: { body: 'text', status: 'error' },
} as const;

interface Props {
  message: { body: string; mediaPath: string | null };
  senderName: string;
  variant: keyof typeof VARIANT_INKS;
  /** The send time or the delivery state. */
  status: string;
  statusIcon?: IconName;
  /** Listed in a sheet when the bubble is pressed. */
  actions: SheetAction[];
}

export function MessageBubble({
  message: { body, mediaPath },
  senderName,
  variant,
  status,
  statusIcon,
  actions,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inks = VARIANT_INKS[variant];
  const label = `${senderName}: ${body || t('chat.photo')}, ${status}`;
  const photoTitle = t('chat.photoFrom', { name: senderName });

  const content = (
    <>
      {body ? <Text color={inks.body}>{body}</Text> : null}
      <View style={styles.statusRow}>
        {statusIcon && <Icon name={statusIcon} size={16} color={inks.status} />}
        <Text variant="caption" weight={statusIcon && 'semibold'} color={inks.status} style={styles.status}>
          {status}
        </Text>
      </View>
    </>
  );

  return (
    <View style={[styles.bubble, styles[variant], mediaPath !== null && styles.withPhoto]}>
      {mediaPath && (
        <Touchable
          label={photoTitle}
          onPress={() => navigation.navigate('ImageViewer', { path: mediaPath, title: photoTitle })}
        >
          <RemoteImage path={mediaPath} style={styles.photo} />
        </Touchable>
      )}
      {actions.length > 0 ? (
        <Touchable label={label} onPress={() => setIsSheetOpen(true)} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {isSheetOpen && (
        <ActionSheet
          visible
          title={t('chat.message')}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, cardShadow }) => ({
  bubble: { maxWidth: '88%', minWidth: TARGET, borderRadius: radius.card },
  received: { alignSelf: 'flex-start', backgroundColor: colors.card, ...cardShadow },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primary },
  pending: { alignSelf: 'flex-end', backgroundColor: colors.tones.lilac.tint },
  failed: { alignSelf: 'flex-end', backgroundColor: colors.tones.error.tint },
  withPhoto: { width: 260 },
  photo: { aspectRatio: 4 / 3, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  content: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  status: { flexShrink: 1 },
}));

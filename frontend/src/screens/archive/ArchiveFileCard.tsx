import { api, type ArchiveFile } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useMe } from '../../contexts/me';
import { useMembership } from '../../hooks/useServices';
import { space } from '../../theme/metrics';
import { joinDetails, joinLabelParts } from '../../utils/joinText';
import { getDestination, getVisibilityLabelKey, VISIBILITY_ICONS } from './audience';
import { FileThumbnail } from './FileThumbnail';

export function ArchiveFileCard({ file, timestampText }: { file: ArchiveFile; timestampText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership(file.serviceId);
  const destination = getDestination(file, useMe().user.id);
  const { id, title, visibility } = file;
  const ownerText = { own: null, citizen: file.ownerName, service: t('common.wholeService') }[destination];
  const detailsText = joinDetails([ownerText, timestampText]);
  const visibilityText = role !== 'relative' && t(getVisibilityLabelKey(destination, visibility));

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        flush
        title={title}
        label={joinLabelParts([title, t(`files.kind.${file.kind}`), detailsText, visibilityText])}
        leading={<FileThumbnail file={file} />}
        subtitle={
          <View style={styles.details}>
            <Text variant="small" color="secondary">
              {detailsText}
            </Text>
            {visibilityText && (
              <Chip
                label={visibilityText}
                icon={VISIBILITY_ICONS[visibility]}
                tone={visibility === 'relatives' ? 'amber' : 'neutral'}
              />
            )}
          </View>
        }
        trailing={
          (role === 'staff' || destination === 'own') && (
            <EditDeleteMenu
              id={id}
              title={title}
              deleteEndpoint={api.archive.remove}
              deleteMessage={t('files.deleteMessage')}
              onEdit={() => navigation.navigate('EditArchiveFile', { fileId: id })}
            />
          )
        }
        onPress={() => navigation.navigate('ArchiveViewer', { fileId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.md, paddingRight: space.xs },
  details: { gap: space.xs },
});

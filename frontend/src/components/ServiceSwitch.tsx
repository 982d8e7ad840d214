import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../contexts/me';
import { useSelectedServices } from '../hooks/useServices';
import { space, TARGET, typeScale } from '../theme/metrics';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

/** The selected service's name. With several memberships, pressing it opens the picker. */
export function ServiceSwitch({ color = 'secondary', ...text }: Omit<TextProps, 'children'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships } = useMe();
  const { selected, isAllSelected } = useSelectedServices();
  const name = isAllSelected ? t('servicePicker.all') : (selected[0]?.serviceName ?? '');
  const label = (
    <Text variant="small" color={color} style={styles.name} {...text}>
      {name}
    </Text>
  );

  if (memberships.length === 1) return label;
  return (
    <Touchable
      label={t('servicePicker.change', { name })}
      onPress={() => navigation.navigate('ServicePicker')}
      style={styles.switch}
    >
      {label}
      <Icon name="chevron-down" size={18} color={color} />
    </Touchable>
  );
}

/** Extends the touch target to `TARGET` without changing the layout height. */
const VERTICAL_HIT_PADDING = (TARGET - typeScale.small.lineHeight) / 2;

const styles = StyleSheet.create({
  switch: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: VERTICAL_HIT_PADDING,
    marginVertical: -VERTICAL_HIT_PADDING,
  },
  name: { flexShrink: 1 },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function BackToSignInButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="text"
      label={t('auth.backToSignIn')}
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}

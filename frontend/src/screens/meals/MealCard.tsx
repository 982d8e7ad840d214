import { api, clockTimeIn, type Allergen, type Meal } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Picture } from '../../components/Picture';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { space } from '../../theme/metrics';
import { ItemSummary } from '../dayTools/ItemSummary';
import { useDeadlineText } from '../dayTools/useDeadlineText';

function AllergenList({ allergens }: { allergens: Allergen[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.allergens}>
      <Text variant="small" color="secondary">
        {t('meals.contains')}
      </Text>
      {allergens.map((allergen) => (
        <Chip key={allergen} tone="amber" label={t(`allergen.${allergen}`)} />
      ))}
    </View>
  );
}

/** It stays enabled after the deadline, so that a tap shows the server's refusal. */
function SignupSwitch({ meal, timeZone }: { meal: Meal; timeZone: string }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { mutate: setSignup, isPending } = useApiMutation(api.meals.setSignup);
  const deadlineText = useDeadlineText(meal.signupDeadline, timeZone);
  return (
    <SwitchRow
      label={t(meal.signedUp ? 'signup.signedUp' : 'signup.signUp')}
      hint={deadlineText}
      value={meal.signedUp}
      disabled={offline || isPending}
      onChange={(signedUp) => setSignup({ id: meal.id, signedUp })}
    />
  );
}

export function MealCard({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, serviceId, name } = meal;
  const { timeZone, role } = useMembership(serviceId);
  const isStaff = role === 'staff';
  return (
    <Card padded={false} label={name}>
      <View style={styles.content}>
        <ItemSummary
          image={<Picture picture={meal.picture} />}
          title={name}
          details={[
            t('meals.servedAt', { time: clockTimeIn(meal.servedAt, timeZone) }),
            t('signup.count', { count: meal.signupCount }),
          ]}
          trailing={
            isStaff && (
              <EditDeleteMenu
                id={id}
                title={name}
                deleteEndpoint={api.meals.remove}
                deleteMessage={t('meals.deleteMessage')}
                onEdit={() => navigation.navigate('EditMeal', { id, serviceId })}
              />
            )
          }
        />
        {meal.description !== null && <Text>{meal.description}</Text>}
        {meal.allergens.length > 0 && <AllergenList allergens={meal.allergens} />}
        {meal.away && meal.signedUp && <Notice tone="sky" text={t('meals.away')} />}
      </View>
      <Divider inset />
      <SignupSwitch meal={meal} timeZone={timeZone} />
      {isStaff && (
        <>
          <Divider inset />
          <ListRow
            title={t('signup.participants')}
            onPress={() => navigation.navigate('MealParticipants', { id, serviceId, title: name })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
  allergens: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

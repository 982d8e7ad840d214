import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../components/BrandMark';
import { Card } from '../components/Card';
import { InputScrollView } from '../components/InputScrollView';
import { Text } from '../components/Text';
import { radius, space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** The layout of the signed-out and start-up screens: a card on a gradient. */
export function AuthScreen({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={colors.signInGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.fill}
    >
      <StatusBar barStyle="light-content" />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        <InputScrollView contentContainerStyle={styles.scroll}>
          <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.column}>
            <Card style={styles.card}>
              <View style={styles.heading}>
                <BrandMark />
                <Text role="heading" aria-level={1} variant="display" color="primary" center maxScale={1.4}>
                  {title}
                </Text>
                {hint && (
                  <Text variant="small" color="secondary" center>
                    {hint}
                  </Text>
                )}
              </View>
              {children}
            </Card>
          </SafeAreaView>
        </InputScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroll: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: 440 },
  card: { gap: space.lg, paddingVertical: space.xl, borderRadius: radius.sheet },
  heading: { alignItems: 'center', gap: space.sm },
});

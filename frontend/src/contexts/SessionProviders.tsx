import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { CorruptionToast } from '../components/CorruptionToast';
import { Toasts } from '../components/Toasts';
import { useMeQuery } from '../hooks/useMeQuery';
import { useAccessRevocation } from '../hooks/useAccessRevocation';
import type { SessionManager } from '../services/session/sessionManager';
import { useAppSelector } from '../store';
import { TEXT_SCALES } from '../theme/metrics';
import { ThemeProvider } from '../theme/ThemeProvider';
import { MeContext } from './me';
import { SessionContext, SessionManagerContext } from './session';

function UserProviders({ children }: { children: ReactNode }) {
  const me = useMeQuery().data ?? null;
  const revokedServiceCount = useAccessRevocation(me);
  const theme = useAppSelector((state) => state.appearance.theme);
  const systemTheme = useColorScheme();
  const dark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return (
    <MeContext value={me}>
      {/* A revoked membership remounts the tree, since any open screen or sheet may belong to that service. */}
      <ThemeProvider
        key={revokedServiceCount}
        dark={dark}
        textScale={TEXT_SCALES[me?.preferences.textSize ?? 'normal']}
      >
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <ConfirmProvider>{children}</ConfirmProvider>
        <Toasts>
          <CorruptionToast />
        </Toasts>
      </ThemeProvider>
    </MeContext>
  );
}

/** Remounts `children` for each new session. */
export function SessionProviders({
  sessionManager,
  children,
}: {
  sessionManager: SessionManager;
  children: ReactNode;
}) {
  const session = useSyncExternalStore(sessionManager.subscribe, sessionManager.getSession);
  return (
    <SessionManagerContext value={sessionManager}>
      <SessionContext key={session.id} value={session}>
        <QueryClientProvider client={session.queryClient}>
          <UserProviders>{children}</UserProviders>
        </QueryClientProvider>
      </SessionContext>
    </SessionManagerContext>
  );
}

import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useSyncExternalStore } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ConfirmContext } from './confirmContext';
import { Lifted } from './Lifted';
import { OverlayPanel, type OverlayPanelProps } from './OverlayPanel';

/** Unlike `useIsFocused`, this also works outside a navigator, where it is always true. */
function useScreenInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * The base of sheets and dialogs. It takes its screen's navigation, route, form and `useConfirm` along to the
 * overlay host, and steps aside while another screen is in front of its own.
 */
export function Overlay(props: OverlayPanelProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const confirm = useContext(ConfirmContext);
  const form = useFormContext();
  const shown = useScreenInFront();

  useLayoutEffect(() => {
    if (shown) Keyboard.dismiss();
  }, [shown]);

  if (!shown) return null;
  const panel = <OverlayPanel {...props} />;
  return (
    <Lifted modal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ConfirmContext value={confirm}>
            {form ? <FormProvider {...form}>{panel}</FormProvider> : panel}
          </ConfirmContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Lifted>
  );
}

import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { ActivitiesRoutes } from '../screens/activities/routes';
import type { AdminRoutes } from '../screens/admin/routes';
import type { ArchiveRoutes } from '../screens/archive/routes';
import type { AuthRoutes } from '../screens/auth/routes';
import type { BookingRoutes } from '../screens/booking/routes';
import type { CallsRoutes } from '../screens/calls/routes';
import type { GalleryRoutes } from '../screens/gallery/routes';
import type { GroupsRoutes } from '../screens/groups/routes';
import type { HandoverRoutes } from '../screens/handover/routes';
import type { HomeRoutes } from '../screens/home/routes';
import type { InvitationsRoutes } from '../screens/invitations/routes';
import type { MealsRoutes } from '../screens/meals/routes';
import type { MyDayRoutes } from '../screens/myDay/routes';
import type { NewsRoutes } from '../screens/news/routes';
import type { NotificationsRoutes } from '../screens/notifications/routes';
import type { OverviewRoutes } from '../screens/overview/routes';
import type { PlanningRoutes } from '../screens/planning/routes';
import type { ProfilesRoutes } from '../screens/profiles/routes';
import type { RosterRoutes } from '../screens/roster/routes';
import type { SettingsRoutes } from '../screens/settings/routes';

/** Nested navigation params: the screen to show in a tab's stack. */
type TabParams = { screen: string; params?: object; initial?: boolean; pop?: boolean } | undefined;

export type TabRoutes = Record<'HomeTab' | 'MyDayTab' | 'NotificationsTab' | 'SettingsTab', TabParams>;

/** Every screen by name, with its params. */
export type Routes = { Tabs: TabParams } & TabRoutes &
  ActivitiesRoutes &
  AdminRoutes &
  ArchiveRoutes &
  AuthRoutes &
  BookingRoutes &
  CallsRoutes &
  GalleryRoutes &
  GroupsRoutes &
  HandoverRoutes &
  HomeRoutes &
  InvitationsRoutes &
  MealsRoutes &
  MyDayRoutes &
  NewsRoutes &
  NotificationsRoutes &
  OverviewRoutes &
  PlanningRoutes &
  ProfilesRoutes &
  RosterRoutes &
  SettingsRoutes;

export interface RouteProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

export type Screens = { [Name in keyof Routes]?: ComponentType<RouteProps<Name>> };

export interface ToolScreens {
  /** Pushed onto the active tab's stack. */
  pages?: Screens;
  /** Pushed onto the root stack, covering the tab bar. */
  forms?: Screens;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

export type HomeRoutes = {
  Home: undefined;
  ServicePicker: undefined;
  /** The picker as the only screen, until a service is selected. */
  FirstService: undefined;
};

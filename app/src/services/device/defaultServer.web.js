/** The server that delivered the page, unless the Expo dev server did. */
export const defaultServerUrl =
  process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

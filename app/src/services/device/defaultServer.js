/** A phone build takes its server from the build's environment; the person can change it. */
export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? null;

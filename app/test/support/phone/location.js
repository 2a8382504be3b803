// expo-location. Whatever the app takes from it is logged, also what this file does not offer.

/** The gate of Lindenstraße 12. */
export const HERE = { latitude: 52.50205, longitude: 13.39524, accuracy: 12 };

export const fixAt = (coords, ageMs = 0) => ({
  coords: { ...HERE, ...coords },
  timestamp: Date.now() - ageMs,
});

/** Tests set how the phone answers, and read `calls`. */
export const gps = {};

beforeEach(() =>
  Object.assign(gps, {
    calls: [],
    permission: () => ({ granted: true, canAskAgain: true }),
    servicesOn: true,
    position: () => fixAt(),
  }),
);

const ANSWERS = {
  requestForegroundPermissionsAsync: () => gps.permission(),
  hasServicesEnabledAsync: () => gps.servicesOn,
  getCurrentPositionAsync: () => gps.position(),
};

export const expoLocation = new Proxy(
  { __esModule: true, Accuracy: { High: 4 } },
  {
    get: (constants, name) =>
      constants[name] ??
      (async () => {
        gps.calls.push(name);
        return ANSWERS[name]();
      }),
  },
);

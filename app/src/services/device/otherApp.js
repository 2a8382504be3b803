import { openURL } from "expo-linking";

/** Hands a `tel:` or `mailto:` link to its app. Rejects when none takes it. */
export const openInOtherApp = (url) => openURL(url);

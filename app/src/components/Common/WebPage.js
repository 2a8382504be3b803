import { WebView } from "react-native-webview";
import { EmptyState } from "./EmptyState";

// `geolocationEnabled` exists on Android only. On iOS a page could use the app's own permission.
const WITHOUT_GEOLOCATION = "delete Navigator.prototype.geolocation; true;";

/** Another party's page, which learns nothing from the phone's sensors. */
export function WebPage({ name, url }) {
  return (
    <WebView
      source={{ uri: url }}
      geolocationEnabled={false}
      injectedJavaScriptBeforeContentLoaded={WITHOUT_GEOLOCATION}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      mediaCapturePermissionGrantType="deny"
      startInLoadingState
      renderError={() => (
        <EmptyState
          icon="wifi-off"
          title={`The ${name} could not be loaded`}
          hint="Check the connection and open it again."
        />
      )}
    />
  );
}

/** No page may open the browser's settings, so this says where they are. */
export const openAppSettings = () =>
  Promise.reject(
    new Error("In a browser, use the site settings beside the address."),
  );

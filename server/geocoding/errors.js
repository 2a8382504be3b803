export class GeocoderUnavailable extends Error {
  name = "GeocoderUnavailable";
}

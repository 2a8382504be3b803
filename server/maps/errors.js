export class TilesUnavailable extends Error {
  name = "TilesUnavailable";
}

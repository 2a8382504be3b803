import { z } from "zod";
import { addressSchema, coordinatesSchema } from "#core";
import { GeocoderUnavailable } from "../geocoding/index.js";
import { ApiError, notFound, parse } from "../http/errors.js";
import { jsonBody } from "../http/jsonBody.js";
import { TilesUnavailable } from "../maps/index.js";

const NOT_LOCATED = "Address not found – check and retry";

// "de", " DE " and "" are how people and forms write a country.
const typedAddressSchema = addressSchema.extend({
  country: z.preprocess(
    (code) =>
      typeof code === "string" ? code.trim().toUpperCase() || null : code,
    addressSchema.shape.country,
  ),
});

const numberIn = (text) =>
  typeof text === "string" && text.trim() ? Number(text) : undefined;

const unavailableOn = (Failure, message) => (error) => {
  if (!(error instanceof Failure)) throw error;
  throw new ApiError(503, "unavailable", message);
};

export function placeRoutes(router, { geocoder, maps, sessions, limits }) {
  router.post(
    "/geocode",
    sessions.signedIn,
    limits.geocodings,
    jsonBody(),
    async (request, response) => {
      const place = await geocoder
        .locate(parse(typedAddressSchema, request.body))
        .catch(
          unavailableOn(GeocoderUnavailable, "Address lookup is unavailable."),
        );
      if (!place) throw new ApiError(404, "address_not_found", NOT_LOCATED);
      response.json(place);
    },
  );

  router.get(
    "/map",
    sessions.signedIn,
    limits.downloads,
    (request, response) => {
      const { lat, lng } = request.query;
      const { staticMapPath, streetViewUrl } = maps.linksFor(
        parse(coordinatesSchema, { lat: numberIn(lat), lng: numberIn(lng) }),
      );
      const origin = `${request.protocol}://${request.host}`;
      const staticMapUrl = staticMapPath && origin + staticMapPath;
      response.json({ staticMapUrl, streetViewUrl });
    },
  );

  // No token, since an image view cannot send one. The signature stands in for it.
  router.get("/map/picture", limits.mapPictures, async (request, response) => {
    const picture = await maps
      .picture(request.query)
      .catch(unavailableOn(TilesUnavailable, "The map is unavailable."));
    if (!picture) throw notFound("No such map picture.");
    response
      .set("Cache-Control", "private, max-age=604800")
      .type("png")
      .send(picture);
  });
}

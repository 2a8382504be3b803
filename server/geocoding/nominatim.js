// The operator's own Nominatim, through its structured search.
import { z } from "zod";
import { formatAddress } from "#core";
import { GeocoderUnavailable } from "./errors.js";
import { clusters, metresBetween } from "./geometry.js";
import { housesNumbered } from "./houseNumbers.js";
import { isOneSite } from "./locateOnStreet.js";
import { postcodeKey } from "./spelling.js";

const TIMEOUT_MS = 8000;
const FIRST_STREET_RANK = 26;
const PLACE_GAP = 5000;

const degrees = (limit) =>
  z.string().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));

const replySchema = z.array(
  z.object({
    lat: degrees(90),
    lon: degrees(180),
    osm_type: z.string().optional(),
    osm_id: z.coerce.string().optional(),
    place_rank: z.number(),
    display_name: z.string(),
    address: z.record(z.string(), z.string()).default({}),
  }),
);

function toHit({ lat, lon, osm_type, osm_id, address, ...hit }) {
  return {
    lat,
    lng: lon,
    // Nominatim computes most postcodes, and those have no object in OpenStreetMap.
    placeId: osm_type
      ? `osm:${osm_type}/${osm_id}`
      : `postcode:${address.country_code?.toUpperCase()}:${address.postcode}`,
    placeName: hit.display_name,
    isOnStreet: hit.place_rank >= FIRST_STREET_RANK,
    street: address.road ?? address.hamlet,
    number: address.house_number,
    postcode: address.postcode,
    city: address.city ?? address.town ?? address.village,
  };
}

async function search({ geocoderUrl, log }, terms) {
  const url = new URL(geocoderUrl);
  url.pathname = url.pathname.replace(/(\/search)?\/?$/, "/search");
  const parameters = { ...terms, format: "jsonv2", addressdetails: 1 };
  for (const [name, value] of Object.entries(parameters))
    if (value) url.searchParams.set(name, value);
  try {
    const reply = await fetch(url, {
      headers: { "User-Agent": "acquisition-crm" },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await reply.text();
    if (!reply.ok) throw new Error(`It answered ${reply.status}`);
    return replySchema.parse(JSON.parse(body)).map(toHit);
  } catch (cause) {
    log.warn({ err: cause }, "GEOCODER_URL gave no usable answer");
    throw new GeocoderUnavailable("Nominatim gave no usable answer", { cause });
  }
}

const isOnePlace = (hits) => clusters(hits, PLACE_GAP).length === 1;

const named = (hit, precision) => ({
  ...hit,
  placeName: formatAddress({
    ...hit,
    number: precision === "house" ? hit.number : null,
  }),
  precision,
});

/** The best place that Nominatim gives, or null to leave it to the town list. */
export async function locateWithNominatim(service, address, listed) {
  const { town, ambiguous } = listed;
  const postcode = postcodeKey(address.postcode);
  const countrycodes = address.country.toLowerCase();
  const hasPostcode = (hit) => postcodeKey(hit.postcode ?? "") === postcode;
  // Nominatim ranks namesakes, and takes a postcode as a hint only.
  const isMeant = (hit) =>
    (postcode && hasPostcode(hit)) ||
    (town
      ? metresBetween(hit, town) <= town.reach
      : address.city && !ambiguous);
  const find = async (terms) =>
    (await search(service, { ...terms, countrycodes })).filter(isMeant);

  if (address.readings.length > 0) {
    const { street, number } =
      address.readings[address.number ? address.readings.length - 1 : 0];
    const hits = await find({
      street: `${number} ${street}`.trim(),
      postalcode: address.postcode,
      city: address.city,
    });
    const onStreet = hits.filter((hit) => hit.isOnStreet);
    const houses = address.readings
      .flatMap((reading) => housesNumbered(onStreet, reading.number))
      .filter((hit) => !postcode || !hit.postcode || hasPostcode(hit));
    if (houses.length > 0 && isOneSite(houses))
      return named(houses[0], "house");
    if (isOnePlace(onStreet)) return named(onStreet[0], "street");
  }
  if (postcode) {
    const hits = (await find({ postalcode: address.postcode })).filter(
      (hit) =>
        hasPostcode(hit) && (!town || metresBetween(hit, town) <= town.reach),
    );
    if (isOnePlace(hits)) return { ...hits[0], precision: "postcode" };
  }
  if (town || ambiguous || !address.city) return null;
  const hits = await find({ city: address.city });
  return isOnePlace(hits) ? { ...hits[0], precision: "town" } : null;
}

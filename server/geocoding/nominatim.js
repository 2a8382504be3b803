// The operator's own Nominatim, through its structured search.
import axios from "axios";
import { z } from "zod";
import { formatAddress, metresBetween } from "#core";
import { GeocoderUnavailable } from "./errors.js";
import { clusters } from "./geometry.js";
import { housesNumbered } from "./houseNumbers.js";
import { soleHouse } from "./locateOnStreet.js";
import { isSpellingOf, nameKey, postcodeKey } from "./spelling.js";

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
  const osmId = `${osm_type}/${osm_id}`;
  return {
    lat,
    lng: lon,
    osmId,
    // Nominatim computes most postcodes, and those have no object in OpenStreetMap.
    placeId: osm_type
      ? `osm:${osmId}`
      : `postcode:${address.country_code?.toUpperCase()}:${address.postcode}`,
    placeName: hit.display_name,
    isOnStreet: hit.place_rank >= FIRST_STREET_RANK,
    parts: Object.values(address),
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
    const { data } = await axios.get(url.href, {
      headers: { "User-Agent": "acquisition-crm" },
      signal: AbortSignal.timeout(TIMEOUT_MS),
      proxy: false,
    });
    return replySchema.parse(data).map(toHit);
  } catch (cause) {
    // The whole error would put the address and the URL's password in the log.
    log.warn({ reason: cause.message }, "GEOCODER_URL gave no usable answer");
    throw new GeocoderUnavailable("Nominatim gave no usable answer", { cause });
  }
}

const isOnePlace = (hits) => clusters(hits, PLACE_GAP).length === 1;

const hasPostcode = (hit, postcode) =>
  Boolean(hit.postcode) && postcodeKey(hit.postcode) === postcodeKey(postcode);

const mentions = (hit, name) =>
  hit.parts.some((part) => isSpellingOf(nameKey(name), part));

const named = (hit, precision) => ({
  ...hit,
  placeName: formatAddress({
    ...hit,
    number: precision === "house" ? hit.number : null,
  }),
  precision,
});

/** Nominatim also offers "Alte Lindenstraße 12" for "Lindenstraße 12", and any postcode. */
function houseAmong(hits, { readings, postcode }) {
  const bearing = ({ street, number }) =>
    housesNumbered(hits, number).filter((hit) => mentions(hit, street));
  const fitsPostcode = (hit) =>
    !postcode || !hit.postcode || hasPostcode(hit, postcode);
  return soleHouse(readings.flatMap(bearing).filter(fitsPostcode));
}

/** The best place that Nominatim gives, or null to leave it to the town list. */
export async function locateWithNominatim(service, address, listed) {
  const { readings, postcode, city, country } = address;
  const { town, ambiguous } = listed;
  const find = (terms) =>
    search(service, { ...terms, countrycodes: country.toLowerCase() });
  const isInTown = (hit) =>
    town ? metresBetween(hit, town) <= town.reach : !ambiguous;

  if (readings.length > 0) {
    const { street, number } = address.number ? readings.at(-1) : readings[0];
    const line = `${number} ${street}`.trim();
    const found = await find({ street: line, postalcode: postcode, city });
    // It lists the same street in every town of that name.
    const hits = found.filter(
      (hit) =>
        hit.isOnStreet &&
        (hasPostcode(hit, postcode) || (city && isInTown(hit))),
    );
    const house = houseAmong(hits, address);
    if (house) return named(house, "house");
    if (isOnePlace(hits)) return named(hits[0], "street");
  }
  if (postcode) {
    const hits = (await find({ postalcode: postcode })).filter(
      (hit) =>
        hasPostcode(hit, postcode) &&
        (!town || isInTown(hit) || mentions(hit, city)),
    );
    if (isOnePlace(hits)) return { ...hits[0], precision: "postcode" };
  }
  if (town || ambiguous || !city) return null;
  const hits = await find({ city });
  return isOnePlace(hits) ? { ...hits[0], precision: "town" } : null;
}

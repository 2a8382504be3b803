import assert from "node:assert/strict";
import { test } from "node:test";
import { refusesFields, signUp } from "./calls.js";

export function placeContract(transport) {
  test("a town gives a position, and an unknown or malformed address is refused", async () => {
    const { geocode } = await signUp(transport);
    const { lat, lng, precision } = await geocode({
      city: "Vaduz",
      country: "LI",
    });
    assert.deepEqual(
      [Math.round(lat), Math.round(lng), precision],
      [47, 10, "town"],
    );
    await assert.rejects(geocode({ city: "Xyzzyburg" }), {
      status: 404,
      code: "address_not_found",
    });
    await refusesFields(geocode({ city: "Vaduz", country: "Liechtenstein" }), [
      "country",
    ]);
  });

  test("coordinates give map links, if they are on the globe", async () => {
    const { mapLinks } = await signUp(transport);
    const { streetViewUrl } = await mapLinks({ lat: 47.139, lng: 9.522 });
    assert.match(streetViewUrl, /47\.139.*9\.522/);
    await refusesFields(mapLinks({ lat: 91, lng: 9 }), ["lat"]);
  });
}

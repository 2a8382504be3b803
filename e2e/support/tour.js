import { expect } from "@playwright/test";
import { picture } from "../../server/test/support/samples.js";
import { seedAccount } from "./seed.js";
import { shown, signIn } from "./steps.js";
import {
  STOPS_OUTSIDE,
  STOPS_SIGNED_IN,
  TOUR_EDITS,
  TOUR_PHOTO,
} from "./tourStops.js";

async function uploadPhoto({ request }, login) {
  const signedIn = await request.post("/auth/login", { data: login });
  const buffer = await picture("jpeg", 640);
  const reply = await request.post("/media", {
    headers: { authorization: `Bearer ${(await signedIn.json()).token}` },
    multipart: {
      ...TOUR_PHOTO,
      kind: "photo",
      file: { name: "roof.jpg", mimeType: "image/jpeg", buffer },
    },
  });
  expect(reply.status()).toBe(201);
}

/**
 * Opens every screen by its address, from a fresh install to an account with one of everything,
 * and awaits `visit({ name, path })` on each. The page needs a `baseURL` and the camera permission.
 */
export async function tour(page, server, visit = () => {}) {
  const arrive = ({ shows }) =>
    expect(shown(page, shows).first()).toBeVisible();
  async function walk(stops) {
    for (const stop of stops) {
      await page.goto(stop.path);
      await arrive(stop);
      // An address that matches no screen leads to the first one.
      await expect(page).toHaveURL(stop.path);
      await visit(stop);
    }
  }

  await walk(STOPS_OUTSIDE);
  const login = await seedAccount(server, TOUR_EDITS);
  await uploadPhoto(page, login);
  await signIn(page, login);
  await arrive(STOPS_SIGNED_IN[0]);
  await walk(STOPS_SIGNED_IN);
}

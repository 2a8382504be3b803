import { picture } from "../server/test/support/samples.js";
import { storedKeys, withStorage } from "../server/test/support/stores.js";
import {
  describePhoto,
  photoWithPosition,
} from "../test/support/samplePhotos.js";
import { seriousViolations } from "./support/axe.js";
import {
  addProperty,
  agree,
  button,
  fillIn,
  press,
  register,
  shown,
  signIn,
  tryDemo,
} from "./support/steps.js";
import { expect, test } from "./support/test.js";
import {
  WITH_CAMERA_AND_MICROPHONE,
  pickFromGallery,
  startViewing,
  takePhotos,
} from "./support/viewingSteps.js";

test.use(WITH_CAMERA_AND_MICROPHONE);

const photosThatAre = (page, state) =>
  button(page, new RegExp(`^Roof photo \\d+, ${state}$`));
const asFile = (buffer) => ({
  name: "photo.jpg",
  mimeType: "image/jpeg",
  buffer,
});

const widthsOf = (thumbnails) =>
  thumbnails
    .locator("img")
    .evaluateAll((images) => images.map((image) => image.naturalWidth));

async function filesOn(server) {
  const keys = await storedKeys(server, "");
  return withStorage(server, (storage) =>
    Promise.all(
      keys.map(async (key) =>
        Buffer.concat(await (await storage.read(key)).toArray()),
      ),
    ),
  );
}

async function inViewing(page, enter = register) {
  const login = await enter(page);
  await addProperty(page);
  await startViewing(page);
  return login;
}

async function takeThreeOffline(page) {
  await inViewing(page);
  await page.context().setOffline(true);
  await takePhotos(page, 3);
}

async function allThreeArriveOnceOnline(page, server) {
  expect(await filesOn(server)).toHaveLength(0);
  await page.context().setOffline(false);
  await expect(button(page, "No uploads pending")).toBeVisible();
  await expect(photosThatAre(page, "uploaded")).toHaveCount(3);
  expect(await filesOn(server)).toHaveLength(3);
}

/** In the page. */
const countStoredFiles = () =>
  new Promise((resolve) => {
    indexedDB.open("media").onsuccess = ({ target: { result: database } }) => {
      const counting = database
        .transaction("files")
        .objectStore("files")
        .count();
      counting.onsuccess = () => resolve(counting.result);
    };
  });

test("check 7: three photos wait while offline, and upload when the network returns", async ({
  page,
  server,
}) => {
  await takeThreeOffline(page);
  await expect(button(page, "3 uploads pending")).toBeVisible();
  await expect(photosThatAre(page, "waiting to upload")).toHaveCount(3);
  await allThreeArriveOnceOnline(page, server);
});

test("check 7: the photos survive a reload before their upload", async ({
  page,
  context,
  server,
}) => {
  await takeThreeOffline(page);

  // The page itself has to load again, so from here only the uploads have no connection.
  await page.route("**/media", (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(button(page, "3 uploads pending")).toBeVisible();
  await expect
    .poll(() => widthsOf(photosThatAre(page, ".*")))
    .toEqual([400, 400, 400]);

  await context.setOffline(true);
  await page.unroute("**/media");
  await allThreeArriveOnceOnline(page, server);
});

test("a gallery photo reaches the server without its position, and a second device shows it", async ({
  page,
  server,
  secondDevice,
}) => {
  const login = await inViewing(page);
  await pickFromGallery(page, asFile(await photoWithPosition()));
  await expect(photosThatAre(page, "uploaded")).toHaveCount(1);
  const [stored] = await filesOn(server);
  expect(await describePhoto(stored)).toEqual({
    format: "jpeg",
    width: 1707,
    height: 2560,
    hasExif: false,
    hasXmp: false,
  });

  await signIn(secondDevice, login);
  await secondDevice.goto(page.url());
  const thumbnail = photosThatAre(secondDevice, "uploaded");
  await expect.poll(() => widthsOf(thumbnail)).toEqual([267]);
});

test("the queue explains each wait and each failure", async ({
  page,
  context,
  server,
}) => {
  await inViewing(page);
  await context.setOffline(true);
  const photo = await picture("jpeg", 256);
  const files = [
    photo,
    Buffer.alloc(0),
    Buffer.from("Dear Sir"),
    photo.subarray(0, 9000),
  ];
  await pickFromGallery(page, files.map(asFile));
  await press(page, "4 uploads pending");
  await expect(
    shown(page, "Offline. 1 photo is safe on this phone."),
  ).toBeVisible();
  await expect(shown(page, "3 photos could not be uploaded.")).toBeVisible();
  await expect(shown(page, "The file is empty.")).toBeVisible();
  await expect(shown(page, /cannot be read as a picture/)).toHaveCount(2);

  await page.route("**/media", (route) => route.abort());
  await context.setOffline(false);
  await expect(shown(page, /^Attempt 1 of 10 · next in 0:2\d$/)).toBeVisible();
  await expect(shown(page, "The server could not be reached.")).toBeVisible();

  expect(await seriousViolations(page)).toEqual([]);

  await page.unroute("**/media");
  await press(page, "Upload now");
  for (const left of [3, 2, 1]) {
    await expect(page.getByTestId("upload")).toHaveCount(left);
    await button(page, "Delete").first().click();
    await agree(page, "Delete");
  }
  await expect(shown(page, "Everything is uploaded")).toBeVisible();
  expect(await filesOn(server)).toHaveLength(1);
});

test("the demo uploads nothing, and registering removes its files", async ({
  page,
  server,
}) => {
  await inViewing(page, tryDemo);
  await takePhotos(page, 1);
  await expect
    .poll(() => widthsOf(photosThatAre(page, "on this device only")))
    .toEqual([400]);
  await press(page, "On this device only");
  await expect(shown(page, /The demo uploads nothing/)).toBeVisible();
  expect(await filesOn(server)).toHaveLength(0);

  expect(await page.evaluate(countStoredFiles)).toBe(3);

  await page.goto("/more");
  await press(page, "Create account");
  await fillIn(page, {
    "E-mail": "buyer@example.com",
    Password: "correct horse",
  });
  await press(page, "Create account");
  await agree(page, "Clear and register");
  await expect.poll(() => page.evaluate(countStoredFiles)).toBe(0);
});

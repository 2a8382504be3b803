// Takes the README's screenshots from the web build, with an invented deal and drawn photos.
import { chromium, expect } from "@playwright/test";
import sharp from "sharp";
import { openCalculation, swipeTo } from "../e2e/support/calculation.js";
import { PHONE, launchOptions } from "../e2e/support/chromium.js";
import { seedAccount } from "../e2e/support/seed.js";
import {
  button,
  field,
  goBack,
  openTab,
  press,
  shown,
} from "../e2e/support/steps.js";
import {
  goToStep,
  pickFromGallery,
  rate,
  startViewing,
} from "../e2e/support/viewingSteps.js";
import { startTestServer } from "../server/test/support/testServer.js";
import { startTileServer } from "../server/test/support/tileServer.js";
import { newProperty, newUnit } from "../test/support/edits.js";
import { fromRoot } from "./support/run.js";

const POSITION = { latitude: 51.3412, longitude: 12.3689, accuracy: 9 };

function building(
  [street, number, city, purchasePrice, flats, rent],
  boardOrder,
) {
  const property = newProperty({
    ...{ title: `${street} ${number}`, street, number, city, country: "DE" },
    ...{ lat: POSITION.latitude, lng: POSITION.longitude },
    ...{
      purchasePrice,
      boardOrder,
      yearBuilt: 1968,
      stage: boardOrder < 4 ? "new" : "viewingPlanned",
    },
  });
  const propertyId = property.id;
  const flat = (_, index) =>
    newUnit({
      propertyId,
      label: `Flat ${index + 1}`,
      area: 70,
      currentRent: rent,
      targetRent: index < 9 ? rent + 175 : null,
    });
  const fields = {
    propertyId,
    equity: purchasePrice / 4,
    mgmtPerMonth: 25 * flats,
    reservePerM2Year: 9,
  };
  return [
    property,
    { entity: "CalcInputs", id: propertyId, fields },
    ...Array.from({ length: flats }, flat),
  ];
}

const BUILDINGS = [
  ["Lindenstraße", "12", "Leipzig", 1_800_000, 12, 630],
  ["Am Mühlgraben", "3", "Münster", 2_350_000, 10, 790],
  ["Gärtnerweg", "7", "Halle", 640_000, 8, 455],
  ["Hafenstraße", "41", "Lübeck", 1_150_000, 9, 585],
  ["Schillerplatz", "2", "Kassel", 980_000, 6, 720],
];

async function facade([wall, scale], index) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">
    <pattern id="bay" width="100" height="140" patternUnits="userSpaceOnUse" patternTransform="scale(${scale})">
      <path d="M0 0h100v140H0z" fill="${wall}"/><path d="M0 130h100v5H0z" fill="#0002"/>
      <path d="M26 28h48v76H26zM50 52v52M26 52h48" fill="#51657a" stroke="#fff" stroke-width="4"/>
    </pattern><path d="M0 0h600v600H0z" fill="url(#bay)"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: `${index}.jpg`, mimeType: "image/jpeg", buffer };
}

const tiles = await startTileServer();
const server = await startTestServer({
  WEB_DIR: process.env.WEB_DIR,
  MAP_TILE_URL: tiles.tileUrl,
});
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  ...PHONE,
  baseURL: server.url,
  permissions: ["geolocation"],
  geolocation: POSITION,
});

async function save(name) {
  await page.evaluate(() => document.activeElement.blur());
  await page.waitForTimeout(1000);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(fromRoot(`docs/screenshots/${name}.png`));
}

await openCalculation(
  page,
  await seedAccount(server, BUILDINGS.flatMap(building)),
);
await swipeTo(page, "target");
await save("calculation");
await openTab(page, "Overview");
await expect(button(page, "Street view")).toBeEnabled();
await save("overview");
await goBack(page);
await save("board");

await press(page, /^Lindenstraße 12,/);
await page.context().setOffline(true);
await page.context().setGeolocation(POSITION);
await startViewing(page);
await goToStep(page, "Facade");
await rate(page, 4);
await field(page, "Comment").fill(
  "Repainted three years ago. Hairline cracks over the door.",
);
const views = [
  ["#e6cfa3", 1],
  ["#d9b98c", 2],
  ["#c98f6b", 1.5],
];
await pickFromGallery(page, await Promise.all(views.map(facade)));
await expect(shown(page, "3 photos")).toBeVisible();
await save("viewing");
await press(page, "3 uploads pending");
await save("uploads");

await browser.close();
await Promise.all([server.close(), tiles.close()]);

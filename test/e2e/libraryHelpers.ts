export const HYDRILLA_EDGE = { lat: 28.226112, lon: -81.392874 };

export function loadSampleTrips(app) {
  return app.evaluate(({ sampleLoaders, services }) => sampleLoaders.loadFewTrips(services));
}

export function getSheet(app, title) {
  return app.page.getByRole("dialog", { name: title, exact: true });
}

/** A row's accessible name is its title followed by its subtitle. */
export function getRow(app, title, role = "button") {
  return app.page.getByRole(role, { name: new RegExp(`^${title}`) });
}

export async function dragBy(app, locator, { x, y }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
  await app.page.mouse.up();
}

export function swipeRow(app, title) {
  return dragBy(app, getRow(app, title), { x: -150, y: 0 });
}

import { expect, type Page } from '@playwright/test';

export const dayAfter = (day: string) => new Date(Date.parse(day) + 86_400_000).toISOString().slice(0, 10);

/** One request at each of these sites, which lie on a line to the facility: the higher the number, the nearer. */
export async function requestsAt(company, kilometres: number[], more = {}) {
  const requests = [];
  for (const km of kilometres) {
    const site = await company.addSite({
      name: `Yard ${km}`,
      lat: company.facility.lat + (10 - km) / 111.2,
      lng: company.facility.lng,
    });
    requests.push(await company.request({ siteId: site.id, ...more }));
  }
  return requests;
}

export const onlyRoute = async (company) => {
  await expect.poll(async () => (await company.admin.get('/routes')).items.length).toBe(1);
  return company.admin.get(`/routes/${(await company.admin.get('/routes')).items[0].id}`);
};

export const sitesOf = (route) => route.stops.map((stop) => stop.siteName);

/** Both front ends name each stop's handle alike. */
export async function expectOrder(page: Page, kilometres: number[]) {
  const names = () =>
    page
      .getByLabel(/^Move Yard/)
      .evaluateAll((handles) =>
        handles
          .toSorted((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((handle) => handle.getAttribute('aria-label')),
      );
  await expect.poll(names).toEqual(kilometres.map((km) => `Move Yard ${km}`));
}

export async function centreOf(page: Page, label: string) {
  const box = await page.getByLabel(label, { exact: true }).boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

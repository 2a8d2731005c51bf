import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** What axe finds on the page as it is now, by every rule or by one. */
export async function axeFaults(page: Page, rule?: string) {
  const axe = new AxeBuilder({ page });
  if (rule) axe.withRules(rule);
  return (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

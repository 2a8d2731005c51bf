/** What one transaction of the writer stores: a note, or every fifth time a batch of them. */
export function bodiesOfStep(step: number) {
  const length = step % 5 === 4 ? 20 : 1;
  // Some are longer than a database page.
  return Array.from(
    { length },
    (_, note) => `${step}.${note} ${"茶 ".repeat((step % 7) * 200)}end`,
  );
}

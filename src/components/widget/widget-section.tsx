export function WidgetSection(): null {
  return null;
}

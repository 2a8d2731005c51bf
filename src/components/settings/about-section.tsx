export function AboutSection(): null {
  return null;
}

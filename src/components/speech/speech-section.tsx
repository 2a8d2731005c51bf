export function SpeechSection(): null {
  return null;
}

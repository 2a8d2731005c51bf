export function ListenAction(_props: { text: string }): null {
  return null;
}

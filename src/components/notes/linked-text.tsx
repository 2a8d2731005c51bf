import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { Linking, Text as Span } from "react-native";
import { Text } from "@/components/ui/text";
import { findWebLinks } from "@/core/text/links";
import { showSnack } from "@/lib/snackbar";

/** A note's whole text, selectable, with its web links tappable. */
export function LinkedText({ text }: { text: string }): ReactElement {
  const { t } = useLingui();
  const open = (href: string): void =>
    void Linking.openURL(href).catch(() => showSnack(t`No app could open this link.`));

  const parts: ReactNode[] = [];
  let done = 0;
  for (const { href, start, end } of findWebLinks(text)) {
    parts.push(
      text.slice(done, start),
      <Span
        key={start}
        role="link"
        className="text-accent-ink underline"
        onPress={() => open(href)}
      >
        {text.slice(start, end)}
      </Span>,
    );
    done = end;
  }
  return (
    <Text selectable testID="note-body" className="text-lg">
      {parts}
      {text.slice(done)}
    </Text>
  );
}

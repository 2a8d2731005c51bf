import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { Linking, Platform, Text as Span, type TextProps } from "react-native";
import { Text } from "@/components/ui/text";
import { shortLink } from "@/core/text/glance";
import { findWebLinks } from "@/core/text/links";
import { copyText } from "@/hooks/copy-text";
import { classes } from "@/lib/class-names";
import { showSnack } from "@/lib/snackbar";

/** Selectable text whose web links are shown short. A tap opens one, and a long press copies it. */
export function LinkedText({
  text,
  className,
  ...props
}: TextProps & { text: string }): ReactElement {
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
        onLongPress={Platform.OS === "web" ? undefined : () => copyText(href)}
      >
        {shortLink(href)}
      </Span>,
    );
    done = end;
  }
  return (
    <Text selectable className={classes("text-lg", className)} {...props}>
      {parts}
      {text.slice(done)}
    </Text>
  );
}

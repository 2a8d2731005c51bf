import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { Linking, Platform, Text as Span, type TextProps } from "react-native";
import { Text } from "@/components/ui/text";
import { shortLink } from "@/core/text/glance";
import { findTargets } from "@/core/text/tags";
import { copyText } from "@/hooks/copy-text";
import { showSnack } from "@/lib/snackbar";

/** A tap opens a web link, and a long press copies it. */
export function linkGestures(href: string): { onPress(): void; onLongPress?(): void } {
  return {
    onPress: () =>
      void Linking.openURL(href).catch(() => showSnack(t`No app could open this link.`)),
    onLongPress: Platform.OS === "web" ? undefined : () => void copyText(href),
  };
}

interface LinkedTextProps extends TextProps {
  text: string;
  onTag(tag: string): void;
}

/** Selectable text in which web links, shown short, and #tags can be tapped. */
export function LinkedText({ text, onTag, ...props }: LinkedTextProps): ReactElement {
  const parts: ReactNode[] = [];
  let done = 0;
  for (const { kind, value, start, end } of findTargets(text)) {
    const isLink = kind === "link";
    parts.push(
      text.slice(done, start),
      <Span
        key={start}
        role="link"
        className={isLink ? "text-accent-ink underline" : "font-medium text-accent-ink"}
        {...(isLink ? linkGestures(value) : { onPress: () => onTag(value) })}
      >
        {isLink ? shortLink(value) : value}
      </Span>,
    );
    done = end;
  }
  return (
    <Text selectable {...props}>
      {parts}
      {text.slice(done)}
    </Text>
  );
}

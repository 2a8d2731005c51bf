import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

export interface CardTextProps extends TextProps {
  /** It must name a size and a colour. */
  className: string;
  /** With a role and no `onPress`, the card takes its taps. */
  role?: "button" | "checkbox";
  /** Told, after layout, whether the text goes on past its lines. It must be as wide as its parent. */
  onOverflow?(overflows: boolean): void;
}

/** A text on a card. A phone does not say whether it cut a text, so an unseen copy is measured. */
export function CardText({ onOverflow, ...props }: CardTextProps): ReactElement {
  const { className, numberOfLines = 0, children } = props;
  return (
    <>
      <Text accessible {...props} />
      {onOverflow && (
        <Text
          aria-hidden
          pointerEvents="none"
          className={`${className} absolute w-full`}
          style={{ opacity: 0 }}
          onTextLayout={({ nativeEvent }) => onOverflow(nativeEvent.lines.length > numberOfLines)}
        >
          {children}
        </Text>
      )}
    </>
  );
}

/** Some words inside a `CardText`. */
export function CardSpan(props: TextProps): ReactElement {
  return <Text {...props} />;
}

import type { KeyboardEvent, MouseEvent, ReactElement } from "react";
import type { GestureResponderEvent, TextProps } from "react-native";
import type { CardTextProps } from "./card-text";

const WRAPS = "web:whitespace-pre-wrap web:wrap-break-word web:min-w-0";

/** By the number of lines. A clamp would show its next line in a padding, so keep that above it. */
const LINES = [
  WRAPS,
  "web:truncate",
  `${WRAPS} web:line-clamp-2`,
  `${WRAPS} web:line-clamp-3`,
  `${WRAPS} web:line-clamp-4`,
];

/** In px. Tall letters stick out of their line, but by less than this, and another line by more. */
const OVERHANG = 12;

/** An observer is called after the browser's own layout, so asking forces none. */
function watchOverflow(text: HTMLElement, onOverflow: (overflows: boolean) => void): () => void {
  const observer = new ResizeObserver(() =>
    onOverflow(
      text.scrollHeight > text.clientHeight + OVERHANG || text.scrollWidth > text.clientWidth,
    ),
  );
  observer.observe(text);
  return () => observer.disconnect();
}

function clickByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== "Enter" && event.key !== " ") return;
  event.preventDefault();
  event.stopPropagation();
  event.currentTarget.click();
}

/** A plain element, since React Native Web's Text costs several times as much to draw. */
export function CardText(props: CardTextProps): ReactElement {
  const { className, numberOfLines = 0, role, onPress, onOverflow } = props;
  const control: object | undefined = role && {
    role,
    tabIndex: 0,
    "aria-label": props["aria-label"],
    "aria-checked": props["aria-checked"],
    "aria-expanded": props["aria-expanded"],
    onKeyDown: clickByKey,
    onClick(event: MouseEvent & GestureResponderEvent): void {
      if (onPress) event.stopPropagation();
      onPress?.(event);
    },
  };
  return (
    <div
      ref={onOverflow && ((text: HTMLDivElement) => watchOverflow(text, onOverflow))}
      dir="auto"
      data-testid={props.testID}
      className={`${className} ${LINES[numberOfLines]}`}
      {...control}
    >
      {props.children}
    </div>
  );
}

export function CardSpan({ testID, className, children }: TextProps): ReactElement {
  return (
    <span data-testid={testID} className={className}>
      {children}
    </span>
  );
}

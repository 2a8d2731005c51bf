import type * as phone from "./share";

// A browser is sent text only through the `share` link, which the navigator handles.
export const onShare: typeof phone.onShare = () => () => undefined;
export const returnToSender: typeof phone.returnToSender = () => undefined;
export const isShareUrl: typeof phone.isShareUrl = () => false;

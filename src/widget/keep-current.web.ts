import type * as phone from "./keep-current";

export const keepWidgetCurrent: typeof phone.keepWidgetCurrent = () => () => undefined;

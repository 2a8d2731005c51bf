import type * as phone from "./task";

export const registerWidgetTask: typeof phone.registerWidgetTask = () => undefined;

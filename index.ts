import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { recordUncaughtErrors } from "@/platform/uncaught-errors";
import { registerWidgetTask } from "@/widget/task";

recordUncaughtErrors();
registerRootComponent(App);
registerWidgetTask();

import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { registerWidgetTask } from "@/widget/task";

registerRootComponent(App);
registerWidgetTask();

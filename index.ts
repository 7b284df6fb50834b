import { registerRootComponent } from "expo";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { Root } from "@/app/root";
import { realDevice } from "@/services/device";

void preventAutoHideAsync();
registerRootComponent(() => createElement(Root, { device: realDevice, onReady: hide }));

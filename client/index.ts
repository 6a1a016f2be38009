// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";

import { createDeviceServices } from "@/lib/device/createDeviceServices";
import { registerApp } from "@/registerApp";

registerApp(createDeviceServices());

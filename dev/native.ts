// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";

import { createDeviceServices } from "@/lib/device/createDeviceServices";
import { registerApp } from "@/registerApp";

import { createFakeBilling } from "./fakeBilling";

const services = createDeviceServices();
registerApp({ ...services, billing: createFakeBilling(services.clock) });

// Installs the loader that `import()` needs in development.
import "expo";

import { Platform } from "react-native";

// A static import of the browser entry would put CanvasKit into the phone bundles, which fails.
if (Platform.OS === "web") {
  void import("./browser");
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- must register synchronously
  require("./native");
}

import type { Services } from "@/types/services";

export interface SystemUiTracker {
  /** The same services, with every call that opens a system screen tracked. */
  services: Services;
  isSystemUiOpen: () => boolean;
}

export function trackSystemUi(services: Services): SystemUiTracker {
  const { authenticator, billing, camera, documentPicker } = services;
  const { photoPicker, reminderScheduler, shareSheet } = services;
  let pendingCallCount = 0;

  async function trackCall<Result>(call: () => Promise<Result>): Promise<Result> {
    pendingCallCount++;
    try {
      return await call();
    } finally {
      pendingCallCount--;
    }
  }

  return {
    isSystemUiOpen: () => pendingCallCount > 0,
    services: {
      ...services,
      photoPicker: { pickPhoto: () => trackCall(() => photoPicker.pickPhoto()) },
      documentPicker: { pickFile: () => trackCall(() => documentPicker.pickFile()) },
      shareSheet: { shareFile: (options) => trackCall(() => shareSheet.shareFile(options)) },
      authenticator: overrideMethods(authenticator, {
        authenticateOwner: (text) => trackCall(() => authenticator.authenticateOwner(text)),
      }),
      billing: overrideMethods(billing, {
        purchase: (productId) => trackCall(() => billing.purchase(productId)),
      }),
      camera: overrideMethods(camera, {
        requestPermission: () => trackCall(() => camera.requestPermission()),
      }),
      reminderScheduler: overrideMethods(reminderScheduler, {
        requestPermission: () => trackCall(() => reminderScheduler.requestPermission()),
      }),
    },
  };
}

/** The result delegates every other method to `service`, of which it copies nothing. */
function overrideMethods<Service extends object>(
  service: Service,
  methods: Partial<Service>,
): Service {
  return Object.assign(Object.create(service), methods);
}

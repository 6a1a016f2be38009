import { mapValues } from "es-toolkit";

import type { Services } from "@/types/services";

export interface SystemUiTracker {
  /**
   * The same services, with every call that opens a picker or a system prompt tracked. The share
   * sheet is not tracked, because it leads into other apps.
   */
  services: Services;
  isSystemUiOpen: () => boolean;
}

export function trackSystemUi(services: Services): SystemUiTracker {
  const { authenticator, billing, camera, documentPicker } = services;
  const { photoPicker, reminderScheduler } = services;
  let pendingCallCount = 0;

  async function trackCall<Result>(call: () => Promise<Result>): Promise<Result> {
    pendingCallCount++;
    try {
      return await call();
    } finally {
      pendingCallCount--;
    }
  }

  function trackMethods<Service extends object>(service: Service): Service {
    const methods = mapValues(
      service,
      (_method, name) =>
        (...callArguments: unknown[]) =>
          trackCall(() =>
            (service[name] as (...values: unknown[]) => Promise<unknown>)(...callArguments),
          ),
    );
    return methods as Service;
  }

  return {
    isSystemUiOpen: () => pendingCallCount > 0,
    services: {
      ...services,
      photoPicker: trackMethods(photoPicker),
      documentPicker: trackMethods(documentPicker),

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

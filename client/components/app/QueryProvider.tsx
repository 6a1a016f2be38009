import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";

/** All data is local, so no request waits for a network and a failure is not transient. */
function createQueryClient(): QueryClient {
  const options = { networkMode: "always", retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);

  // Overdue reminders and the entitlement depend on the time, so they refetch on foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state !== "background");
    });
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

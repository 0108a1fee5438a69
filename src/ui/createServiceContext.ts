import { type Context, createContext, use } from "react";

/** Returns a context and the hook that reads it. `name` appears in the error for a missing provider. */
export function createServiceContext<Service>(name: string): [Context<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);

  function useService(): Service {
    const service = use(ServiceContext);
    if (service === null) throw new Error(`${name} has no provider above this component`);
    return service;
  }

  return [ServiceContext, useService];
}

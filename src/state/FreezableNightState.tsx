import { useContext, useState, type Context, type PropsWithChildren, type ReactNode } from "react";

import { ForecastContext } from "./ForecastContext";
import { ActiveSiteContext, NightContext } from "./NightContext";

type FreezableProps = PropsWithChildren<{ isFrozen: boolean }>;

function FreezableContext<Value>({
  context: Provider,
  isFrozen,
  children,
}: FreezableProps & { context: Context<Value> }): ReactNode {
  const currentValue = useContext(Provider);
  const [providedValue, setProvidedValue] = useState(currentValue);
  if (!isFrozen && providedValue !== currentValue) setProvidedValue(currentValue);
  return <Provider value={providedValue}>{children}</Provider>;
}

/** While `isFrozen`, `children` keep the site, night and forecast that they last had. */
export function FreezableNightState({ isFrozen, children }: FreezableProps): ReactNode {
  return (
    <FreezableContext context={ActiveSiteContext} isFrozen={isFrozen}>
      <FreezableContext context={NightContext} isFrozen={isFrozen}>
        <FreezableContext context={ForecastContext} isFrozen={isFrozen}>
          {children}
        </FreezableContext>
      </FreezableContext>
    </FreezableContext>
  );
}

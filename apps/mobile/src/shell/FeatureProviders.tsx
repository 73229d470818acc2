import type { ComponentType, ReactNode } from 'react';

/** Each provider owns work that outlives its screen. A provider can use those listed before it. */
const FEATURE_PROVIDERS: ComponentType<{ children: ReactNode }>[] = [];

export function FeatureProviders({ children }: { children: ReactNode }): ReactNode {
  return FEATURE_PROVIDERS.reduceRight(
    (content, Provider) => <Provider>{content}</Provider>,
    children,
  );
}

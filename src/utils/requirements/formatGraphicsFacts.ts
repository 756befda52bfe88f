/** What a game asks of a GPU beside its model. */
export interface GraphicsFacts {
  vramGb?: number;
  /** 11, 11.1, "12 Ultimate" or the feature level "12_0" */
  directX?: number | string;
  requiresRayTracing?: boolean;
}

export const FACT_SEPARATOR = '; ';

/** Returns `facts` in a language-neutral form that the comparison reads: ["4 GB VRAM", "DirectX 12"]. */
export function formatGraphicsFacts({ vramGb, directX, requiresRayTracing }: GraphicsFacts): string[] {
  const facts: string[] = [];
  if (vramGb) facts.push(`${vramGb} GB VRAM`);
  if (directX) facts.push(`DirectX ${directX}`);
  if (requiresRayTracing) facts.push('Ray Tracing');
  return facts;
}

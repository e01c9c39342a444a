export function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function floorToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function ceilToMultiple(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

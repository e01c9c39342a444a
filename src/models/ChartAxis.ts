export interface AxisTick {
  position: number;
  label: string;
}

/** A position runs from 0 at the axis's lowest value to 1 at its highest. */
export interface ChartAxis {
  getPosition(value: number): number;
  ticks: AxisTick[];
}

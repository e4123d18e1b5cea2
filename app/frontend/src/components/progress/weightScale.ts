import { scaleLinear, type ScaleLinear } from 'd3-scale';

export const WEIGHT_PLOT_HEIGHT = 150;

/** Keeps daily noise from filling the plot, and the ticks distinct at one decimal. */
const MIN_SPAN = 1;
const TICK_COUNT = 3;
const PADDING = 10;
/** The height reserved for a target that is outside the scale. */
const TARGET_BAND_HEIGHT = 34;

export interface TargetPosition {
  y: number;
  /** Where the axis is broken between the data and the target. Null if the target is to scale. */
  axisBreakY: number | null;
}

interface WeightScale {
  scale: ScaleLinear<number, number>;
  ticks: number[];
  target: TargetPosition | null;
}

function createScale(
  values: number[],
  bottomPadding: number,
  topPadding: number,
): Omit<WeightScale, 'target'> {
  const scale = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [WEIGHT_PLOT_HEIGHT - bottomPadding, topPadding],
  );
  return { scale, ticks: scale.ticks(TICK_COUNT) };
}

/**
 * Returns the vertical scale of the non-empty `weights`, in the unit of `targetWeight`. The target
 * is to scale if that leaves the data half of the height. Otherwise it is pinned to the nearer edge.
 */
export function createWeightScale(weights: number[], targetWeight: number | null): WeightScale {
  const minWeight = Math.min(...weights);
  const maxWeight = Math.max(...weights);
  const span = Math.max(maxWeight - minWeight, MIN_SPAN);
  const low = (minWeight + maxWeight - span) / 2;
  const high = low + span;

  if (targetWeight === null) return { ...createScale([low, high], PADDING, PADDING), target: null };
  if (targetWeight < low - span) {
    const target = {
      y: WEIGHT_PLOT_HEIGHT,
      axisBreakY: WEIGHT_PLOT_HEIGHT - TARGET_BAND_HEIGHT / 2,
    };
    return { ...createScale([low, high], TARGET_BAND_HEIGHT, PADDING), target };
  }
  if (targetWeight > high + span) {
    const target = { y: 1, axisBreakY: TARGET_BAND_HEIGHT / 2 };
    return { ...createScale([low, high], PADDING, TARGET_BAND_HEIGHT), target };
  }
  const { scale, ticks } = createScale([low, high, targetWeight], PADDING, PADDING);
  return { scale, ticks, target: { y: scale(targetWeight), axisBreakY: null } };
}

import type { ColorName } from '../../../theme/colors';

/** Keeps a small value distinct from zero. */
const MIN_VISIBLE_PERCENT = 1;

export interface ChartDatum {
  id: string;
  label: string;
  /** Null draws no bar. */
  value: number | null;
  valueText: string;
  /** Qualifies `valueText`. Only a `BarChart` shows it. */
  note?: string | null;
  /** The text alternative of the bar. */
  description: string;
  onPress?(): void;
}

export interface ChartProps {
  data: ChartDatum[];
  /** The value of a full bar. Defaults to the largest in `data`. */
  scaleMax?: number;
  color: ColorName;
}

/** Returns one scale for all of `data`, from a value to its bar's length in percent. */
export function createScale(
  data: Pick<ChartDatum, 'value'>[],
  scaleMax?: number,
): (value: number | null) => number {
  const maxValue = scaleMax ?? Math.max(...data.map(({ value }) => value ?? 0));
  return value =>
    value ? Math.max((value / maxValue) * 100, MIN_VISIBLE_PERCENT) : 0;
}

/** The `[x, y]` points of one pen stroke. The origin is at the top left. */
export type Stroke = number[][];

/** The pad fills its parent. Remount it to clear it. */
export interface SignaturePadProps {
  penColor: string;
  backgroundColor: string;
  /** Called after each stroke with all strokes so far, in layout pixels. */
  onChange: (strokes: Stroke[]) => void;
}

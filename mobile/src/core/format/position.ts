import type { Position } from '../parse/position';

const TENTHS_PER_DEGREE = 600;

function formatAngle(angle: number, degreeWidth: number): string {
  // Rounding before the split carries 59.96' into the degrees.
  const minuteTenths = Math.round(Math.abs(angle) * TENTHS_PER_DEGREE);
  const degrees = String(Math.floor(minuteTenths / TENTHS_PER_DEGREE));
  const minutes = ((minuteTenths % TENTHS_PER_DEGREE) / 10).toFixed(1);
  return `${degrees.padStart(degreeWidth, '0')}°${minutes.padStart(4, '0')}'`;
}

/** Formats as in a ship's log: `01°15.8'N 103°50.2'E`. */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatAngle(lat, 2)}${lat < 0 ? 'S' : 'N'} ${formatAngle(lon, 3)}${lon < 0 ? 'W' : 'E'}`;
}

/** Formats as three digits: `026°`. */
export function formatCourse(courseDeg: number): string {
  return `${String(Math.round(courseDeg) % 360).padStart(3, '0')}°`;
}

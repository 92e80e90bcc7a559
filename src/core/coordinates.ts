import type { Point } from '@/core/geography';

const COORDINATES_PATTERN =
  /^\(?\s*(-?\d+\.\d+)\s*°?\s*N?\s*[,;\s]\s*(-?\d+\.\d+)\s*°?\s*E?\s*\)?$/i;

/** Reads decimal "lat, lng" as maps apps copy it; null if it is malformed or out of range. */
export function parseCoordinates(text: string): Point | null {
  const match = COORDINATES_PATTERN.exec(text.trim());
  if (!match) return null;
  const point = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

/** The inverse of `parseCoordinates`, which needs a decimal point in each number. */
export function formatCoordinates({ lat, lng }: Point): string {
  return [lat, lng].map((value) => (Number.isInteger(value) ? value.toFixed(1) : value)).join(', ');
}

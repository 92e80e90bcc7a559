export interface Point {
  lat: number;
  lng: number;
}

export interface Viewport extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

const TILE_SIZE = 512;

/** Web Mercator: the position of `point` on the whole world's map at `zoom`. */
export function projectPoint(point: Point, zoom: number): { x: number; y: number } {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((point.lat * Math.PI) / 180));
  return {
    x: (point.lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint(position: { x: number; y: number }, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - position.y / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: (position.x / worldSize - 0.5) * 360,
  };
}

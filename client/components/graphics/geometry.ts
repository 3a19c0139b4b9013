export interface Point {
  x: number;
  y: number;
}

/** A circle centred in a square view box. Its angles are degrees clockwise from the top. */
export interface CircleGeometry {
  center: number;
  radius: number;
}

export function getPointOnCircle({ center, radius }: CircleGeometry, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: center + radius * Math.sin(radians), y: center - radius * Math.cos(radians) };
}

/** The angle of `point`, from -180 to 180. */
export function getAngleOfPoint({ center }: CircleGeometry, point: Point): number {
  return (Math.atan2(point.x - center, center - point.y) * 180) / Math.PI;
}

/** An SVG path that runs clockwise. `sweepAngle` must be below 360. */
export function createArcPath(
  circle: CircleGeometry,
  startAngle: number,
  sweepAngle: number,
): string {
  const start = getPointOnCircle(circle, startAngle);
  const end = getPointOnCircle(circle, startAngle + sweepAngle);
  const largeArcFlag = sweepAngle > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${circle.radius} ${circle.radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

export function getArcLength({ radius }: CircleGeometry, sweepAngle: number): number {
  return (radius * sweepAngle * Math.PI) / 180;
}

/** An SVG line from the circle toward its centre. A negative `length` points outward. */
export function createTickPath(circle: CircleGeometry, angle: number, length: number): string {
  const start = getPointOnCircle(circle, angle);
  const end = getPointOnCircle({ ...circle, radius: circle.radius - length }, angle);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

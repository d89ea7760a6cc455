// SVG paths of a mosque that stands on y = 0, centered on x = 0. Negative y is up.

export const MOSQUE_HEIGHT = 150;

function createMinaretPath(x: number): string {
  return `M${x - 7} 0V-62h-3v-5h4V-98h-3v-5h4V-116L${x} -146L${x + 5} -116V-103h4v5h-3V-67h4v5h-3V0Z`;
}

/** An onion dome of `radius` with a finial, on a drum of `drumHeight`. */
function createDomePath(x: number, radius: number, drumHeight: number): string {
  const getPoint = (across: number, up: number): string =>
    `${x + across * radius} ${-drumHeight - up * radius}`;
  return [
    `M${x - 0.94 * radius} 0L${getPoint(-0.94, 0)}`,
    `C${getPoint(-1.22, 0.72)} ${getPoint(-0.3, 0.94)} ${getPoint(-0.025, 1.3)}`,
    `L${getPoint(0, 1.66)}L${getPoint(0.025, 1.3)}`,
    `C${getPoint(0.3, 0.94)} ${getPoint(1.22, 0.72)} ${getPoint(0.94, 0)}V0Z`,
  ].join('');
}

function createWindowPath(x: number): string {
  return `M${x - 6} 0v-20q0 -8 6 -12q6 4 6 12V0Z`;
}

export const MOSQUE_PATH = [
  'M-125 0v-16h250V0Z',
  createMinaretPath(-103),
  createMinaretPath(103),
  createDomePath(-63, 20, 22),
  createDomePath(63, 20, 22),
  createDomePath(0, 47, 47),
].join('');

export const MOSQUE_WINDOWS_PATH = [-30, 0, 30].map(createWindowPath).join('');

/** Distant hills from x = -600 to x = 600. */
export const HILLS_PATH =
  'M-600 0V-30Q-480 -56 -380 -26T-210 -18Q-130 -52 -40 -24T120 -30Q190 -54 280 -26T600 -36V0Z';

export const MOSQUE_COLORS = { silhouette: '#1B1A45', windows: '#F4C977', hills: '#5B4585' };

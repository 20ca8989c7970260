/** What a browser's own controls do with keys. A phone's system does it for every control. */

export function pressOnSpace(_press: () => void): object {
  return {};
}

export const arrowsMoveChoice: object = {};

export function arrowsPan(_pan: (x: number, y: number) => void): object {
  return {};
}

export function tabbable(_isStop: boolean): object {
  return {};
}

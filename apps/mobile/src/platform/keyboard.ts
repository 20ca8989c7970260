/** What a browser's own controls do with keys. A phone's system does it for every control. */

export function pressOnSpace(_press: () => void): object {
  return {};
}

export const arrowsMoveChoice: object = {};

export function tabbable(_isStop: boolean): object {
  return {};
}

import {
  describeProblem,
  problems,
  type ProblemCode,
  type ProblemValues,
} from '@insurance/domain/problems';
import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';
import { apiOrigin } from '../platform/installation';
import { currentDeployment } from '../services/deployment';

/** What tells the API's answers from a Wi-Fi login page's. */
export const API_MARK = { 'X-Insurer-Api': '1' };

export const apiUrl = (path: string) => `${apiOrigin}/api/v1${path}`;

export const json = (body: JsonBodyType, status = 200) =>
  HttpResponse.json(body, { status, headers: API_MARK });

export const noContent = () => new HttpResponse(null, { status: 204, headers: API_MARK });

export function problem(
  code: ProblemCode,
  more: { values?: ProblemValues; errors?: object[] } = {},
) {
  const { status } = problems[code];
  return json({ status, code, detail: describeProblem(code, 'en', more.values), ...more }, status);
}

/** A call that a test has no handler for is answered 404, so nothing ever leaves the process. */
export const server = setupServer(
  http.get(apiUrl('/health'), () => json({})),
  http.get(apiUrl('/deployment'), () => json(currentDeployment())),
  http.all('*', () => problem('not_found')),
);

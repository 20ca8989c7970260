import { Problem } from '../../http/problem';
import { hashPassword } from './passwords';

/** On zxcvbn's scale: it would take an attacker at least 100 million guesses. */
const LOWEST_SCORE = 3;

async function loadEstimator() {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { adjacencyGraphs, dictionary } = await import('@zxcvbn-ts/language-common');
  // Its work grows fast with length and with spellings like p@ssw0rd, on the event loop.
  const bounds = { maxLength: 40, l33tMaxSubstitutions: 10 };
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, ...bounds });
}

let estimator: ReturnType<typeof loadEstimator> | undefined;

/**
 * Hashes a password that someone has just chosen, unless it is a common one, a repeat, a run along
 * the keyboard, or made of `familiar` words such as their name and email.
 */
export async function hashNewPassword(password: string, familiar: string[]): Promise<string> {
  estimator ??= loadEstimator();
  const words = familiar.flatMap((text) => [text, ...text.split(/[^\p{L}\d]+/u)]);
  if ((await estimator).check(password, words).score < LOWEST_SCORE) {
    throw new Problem('password_guessable', { field: 'password' });
  }
  return hashPassword(password);
}

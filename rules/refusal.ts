/** An error whose message is written for the user. */
export class Refusal extends Error {}

export function messageOf(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
